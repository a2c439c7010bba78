import type { ApiState } from "../shared/api/baseApi";
import type {
  DecisionHit,
  MeetingDetail,
  MeetingHit,
  RiskDetail,
  RiskHit,
  TaskDetail,
  TaskHit,
} from "../shared/api/generated";
import { getPersistableEntries } from "./cachePersistence";

type MeetingFields = "meetingId" | "meetingTitle";

/** A list row, merged with the record's detail where that was opened. */
export type CachedRecord =
  | ({ group: "meetings" } & MeetingHit & Partial<Pick<MeetingDetail, "agenda">>)
  | ({ group: "decisions" } & DecisionHit)
  | ({ group: "tasks" } & TaskHit & Partial<Pick<TaskDetail, "description" | MeetingFields>>)
  | ({ group: "risks" } & RiskHit &
      Partial<Pick<RiskDetail, "mitigation" | "contingency" | MeetingFields>>);

/** The fields by which a record of each group is recognised, in whichever response embeds it. */
const IDENTIFYING_FIELDS = {
  meetings: ["id", "title", "status", "start", "end"] satisfies (keyof MeetingDetail)[],
  decisions: ["id", "text", "decidedAt", "meetingId"] satisfies (keyof DecisionHit)[],
  tasks: ["id", "title", "status", "priority", "dueDate"] satisfies (keyof TaskDetail)[],
  risks: ["id", "title", "status", "score", "riskLevel"] satisfies (keyof RiskDetail)[],
};

/** Returns the meetings, decisions, tasks and risks that are kept for offline reading, by id. */
export function collectCachedRecords(queries: ApiState["queries"]): Map<string, CachedRecord> {
  const recordsById = new Map<string, CachedRecord>();

  function collectRecords(value: unknown): void {
    if (typeof value !== "object" || value === null) return;
    for (const [group, fieldNames] of Object.entries(IDENTIFYING_FIELDS)) {
      if (!fieldNames.every((fieldName) => fieldName in value)) continue;
      const record = { ...value, group } as CachedRecord;
      recordsById.set(record.id, { ...recordsById.get(record.id), ...record });
    }
    Object.values(value).forEach(collectRecords);
  }

  // Oldest response first, so that the fields of a newer one replace its fields.
  for (const [, entry] of getPersistableEntries(queries).reverse()) collectRecords(entry?.data);
  return recordsById;
}
