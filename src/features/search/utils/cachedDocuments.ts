import type { ApiState } from "../../../shared/api/baseApi";
import type {
  DecisionHit,
  GetMinutesApiArg,
  MeetingDetail,
  MinutesDetail,
  RiskDetail,
  SearchGroup,
  SearchSource,
  TaskDetail,
} from "../../../shared/api/generated";
import { getPersistableEntries } from "../../../store/cachePersistence";
import type { Hit } from "./rows";

export interface CachedDocument {
  hit: Hit;
  title: string;
  /** The searchable text besides the title. */
  texts: { source: SearchSource; text: string }[];
}

/** The fields by which a record of each group is recognised, in whichever response embeds it. */
const IDENTIFYING_FIELDS = {
  meetings: ["id", "title", "status", "start", "end"] satisfies (keyof MeetingDetail)[],
  decisions: ["id", "text", "decidedAt", "meetingId"] satisfies (keyof DecisionHit)[],
  tasks: ["id", "title", "status", "priority", "dueDate"] satisfies (keyof TaskDetail)[],
  risks: ["id", "title", "status", "score", "riskLevel"] satisfies (keyof RiskDetail)[],
};

/** A list row merged with the record's detail, where that was opened. */
type CachedRecord = Hit &
  Partial<Pick<MeetingDetail, "agenda">> &
  Partial<Pick<TaskDetail, "description">> &
  Partial<Pick<RiskDetail, "mitigation" | "contingency">>;

const HTML_ENTITIES: Record<string, string> = { amp: "&", lt: "<", gt: ">", quot: '"', nbsp: " " };

/** For the server's sanitised minutes only, in which every `<` starts a tag. */
function convertHtmlToText(html: string): string {
  return html
    .replace(/<\/?(?:a|b|em|i|s|strike|strong|u)\b[^>]*>/g, "")
    .replace(/<[^>]*>/g, " ")
    .replace(/&(\w+);/g, (entity, name: string) => HTML_ENTITIES[name] ?? entity);
}

function collectRecords(value: unknown, recordsById: Map<string, CachedRecord>): void {
  if (typeof value !== "object" || value === null) return;
  for (const [group, fieldNames] of Object.entries(IDENTIFYING_FIELDS)) {
    if (!fieldNames.every((fieldName) => fieldName in value)) continue;
    const record = { ...value, group: group as SearchGroup } as CachedRecord;
    recordsById.set(record.id, { ...recordsById.get(record.id), ...record });
  }
  for (const child of Object.values(value)) collectRecords(child, recordsById);
}

/** Returns each cached meeting, decision, task and risk once, newest first. */
export function collectCachedDocuments(queries: ApiState["queries"]): CachedDocument[] {
  const recordsById = new Map<string, CachedRecord>();
  const minutesByMeetingId = new Map<string, string>();
  // Oldest response first, so that the fields of a newer one replace its fields.
  for (const [, entry] of getPersistableEntries(queries).reverse()) {
    if (entry?.endpointName === "getMinutes") {
      const { id } = entry.originalArgs as GetMinutesApiArg;
      minutesByMeetingId.set(id, convertHtmlToText((entry.data as MinutesDetail).html));
    } else {
      collectRecords(entry?.data, recordsById);
    }
  }

  function buildDocument(hit: CachedRecord): CachedDocument {
    switch (hit.group) {
      case "meetings": {
        const agenda = { source: "meeting", text: hit.agenda?.join("\n") ?? "" } as const;
        const minutes = { source: "minutes", text: minutesByMeetingId.get(hit.id) ?? "" } as const;
        return { hit, title: hit.title, texts: [agenda, minutes] };
      }
      case "decisions": {
        const meeting = recordsById.get(hit.meetingId);
        const meetingTitle = meeting?.group === "meetings" ? meeting.title : hit.meetingTitle;
        return { hit: { ...hit, meetingTitle }, title: hit.text, texts: [] };
      }
      case "tasks":
        return { hit, title: hit.title, texts: [{ source: "task", text: hit.description ?? "" }] };
      case "risks": {
        const text = [hit.mitigation, hit.contingency].join("\n");
        return { hit, title: hit.title, texts: [{ source: "risk", text }] };
      }
    }
  }

  // Ids sort by creation time.
  return [...recordsById.values()]
    .sort((first, second) => (first.id < second.id ? 1 : -1))
    .map(buildDocument);
}
