import type { ApiState } from "../../../shared/api/baseApi";
import type { GetMinutesApiArg, MinutesDetail, SearchSource } from "../../../shared/api/generated";
import { type CachedRecord, collectCachedRecords } from "../../../store/cachedRecords";
import type { Hit } from "./rows";

export interface CachedDocument {
  hit: Hit;
  title: string;
  /** The searchable text besides the title. */
  texts: { source: SearchSource; text: string }[];
}

const HTML_ENTITIES: Record<string, string> = { amp: "&", lt: "<", gt: ">", quot: '"', nbsp: " " };

/** For the server's sanitised minutes only, in which every `<` starts a tag. */
function convertHtmlToText(html: string): string {
  return html
    .replace(/<\/?(?:a|b|em|i|s|strike|strong|u)\b[^>]*>/g, "")
    .replace(/<[^>]*>/g, " ")
    .replace(/&(\w+);/g, (entity, name: string) => HTML_ENTITIES[name] ?? entity);
}

/** Returns each cached meeting, decision, task and risk once, newest first. */
export function collectCachedDocuments(queries: ApiState["queries"]): CachedDocument[] {
  const recordsById = collectCachedRecords(queries);
  const minutesByMeetingId = new Map<string, string>();
  for (const entry of Object.values(queries)) {
    if (entry?.endpointName !== "getMinutes" || !entry.data) continue;
    const { id } = entry.originalArgs as GetMinutesApiArg;
    minutesByMeetingId.set(id, convertHtmlToText((entry.data as MinutesDetail).html));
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
