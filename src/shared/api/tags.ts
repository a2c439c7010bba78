import type { FetchBaseQueryError } from "@reduxjs/toolkit/query";

/**
 * Cache tags. A record's query provides `{type, id}` and a list provides `{type, id: LIST}`.
 * Attachment, Decision, History and Recording tags take the id of the meeting, task or risk that
 * they belong to. Dashboard, Home, Me, Member, Notification and Search tags take no id.
 */
export const TAG_TYPES = [
  "Attachment",
  "Dashboard",
  "Decision",
  "History",
  "Home",
  "Me",
  "Meeting",
  "Member",
  "Notification",
  "Recording",
  "Risk",
  "Search",
  "Task",
] as const;

export const LIST = "LIST";

type TagType = (typeof TAG_TYPES)[number];

export type Tag = TagType | { type: TagType; id: string };

export interface RecordChange {
  type: "meeting" | "task" | "risk" | "member" | "organisation" | "notification";
  /** Omitted for a new record, which no query holds yet. */
  id?: string | null;
}

interface AffectedTags {
  /** Tag types that are invalidated for the changed record's id. */
  byId: TagType[];
  always: Tag[];
}

const MEETING_LISTS: Tag = { type: "Meeting", id: LIST };
const TASK_LISTS: Tag = { type: "Task", id: LIST };
const RISK_LISTS: Tag = { type: "Risk", id: LIST };
const OVERVIEWS: Tag[] = ["Dashboard", "Home", "Search", { type: "History", id: LIST }];

const AFFECTED_TAGS: Record<RecordChange["type"], AffectedTags> = {
  meeting: {
    byId: ["Meeting", "Attachment", "Decision", "History", "Recording"],
    // Task and risk rows show their meeting's title.
    always: [MEETING_LISTS, { type: "Decision", id: LIST }, TASK_LISTS, RISK_LISTS, ...OVERVIEWS],
  },
  task: { byId: ["Task", "Attachment", "History"], always: [TASK_LISTS, ...OVERVIEWS] },
  risk: { byId: ["Risk", "History"], always: [RISK_LISTS, ...OVERVIEWS] },
  member: { byId: [], always: ["Me", "Member", { type: "History", id: LIST }] },
  // The AI toggle decides what recordings and search return.
  organisation: { byId: [], always: ["Me", "Recording", "Search", { type: "History", id: LIST }] },
  notification: { byId: [], always: ["Notification", "Home"] },
};

/** Returns the tags of every query that `change` can affect; for mutations and live events. */
export function getAffectedTags({ type, id }: RecordChange): Tag[] {
  const { byId, always } = AFFECTED_TAGS[type];
  return id ? [...byId.map((tagType) => ({ type: tagType, id })), ...always] : always;
}

/**
 * Builds a mutation's `invalidatesTags`. A failed mutation invalidates nothing, so that a write
 * refused offline does not evict cached records; a 404 or 409 shows that the cache is stale.
 */
export function invalidateChanges<Arg, Result>(
  getChanges: (arg: Arg, result: Result | undefined) => RecordChange | RecordChange[],
) {
  return (result: Result | undefined, error: FetchBaseQueryError | undefined, arg: Arg): Tag[] =>
    !error || error.status === 404 || error.status === 409
      ? [getChanges(arg, result)].flat().flatMap(getAffectedTags)
      : [];
}
