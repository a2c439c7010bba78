import {
  type ApprovalDetail,
  type ApprovalSummary,
  generatedApi,
  type MeetingDetail,
  type RiskRow,
  type TaskSummary,
} from "../../shared/api/generated";
import { type Cursor, MAX_PAGE_SIZE } from "../../shared/api/pagination";
import type { AppThunk } from "../../store/sessionThunks";

export interface MeetingRecord {
  meeting: MeetingDetail;
  /** Sanitised by the server. */
  minutesHtml: string;
  decisions: { text: string }[];
  discussionPoints: { text: string }[];
  tasks: TaskSummary[];
  risks: RiskRow[];
  currentApproval: ApprovalDetail | undefined;
  reopenedApprovals: ApprovalSummary[];
}

/** An export never uses a cached response, which could predate an approval or a reopening. */
const UNCACHED = { forceRefetch: true, subscribe: false };

type PageRequest<Item> = (page: { cursor: Cursor; limit: number }) => {
  unwrap(): Promise<{ items: Item[]; nextCursor: Cursor }>;
};

async function loadAllPages<Item>(requestPage: PageRequest<Item>): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: Cursor = null;
  do {
    const page = await requestPage({ cursor, limit: MAX_PAGE_SIZE }).unwrap();
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/** Loads all that the PDF shows. Rejects if any request fails, so a record is never partial. */
export function loadMeetingRecord(id: string): AppThunk<Promise<MeetingRecord>> {
  const { endpoints } = generatedApi;
  return async (dispatch) => {
    const [meeting, minutes, decisions, discussionPoints, tasks, risks, approvals] =
      await Promise.all([
        dispatch(endpoints.getMeeting.initiate({ id }, UNCACHED)).unwrap(),
        dispatch(endpoints.getMinutes.initiate({ id }, UNCACHED)).unwrap(),
        loadAllPages((page) =>
          dispatch(endpoints.listDecisions.initiate({ id, ...page }, UNCACHED)),
        ),
        loadAllPages((page) =>
          dispatch(endpoints.listDiscussionPoints.initiate({ id, ...page }, UNCACHED)),
        ),
        loadAllPages((page) =>
          dispatch(endpoints.listTasks.initiate({ meetingId: id, ...page }, UNCACHED)),
        ),
        loadAllPages((page) =>
          dispatch(endpoints.listRisks.initiate({ meetingId: id, ...page }, UNCACHED)),
        ),
        loadAllPages((page) =>
          dispatch(endpoints.listApprovals.initiate({ id, ...page }, UNCACHED)),
        ),
      ]);
    const approvalId = approvals.find(({ reopenedAt }) => !reopenedAt)?.id;
    const currentApproval = approvalId
      ? await dispatch(endpoints.getApproval.initiate({ id: approvalId }, UNCACHED)).unwrap()
      : undefined;
    return {
      meeting,
      minutesHtml: minutes.html,
      decisions,
      discussionPoints,
      tasks,
      risks,
      currentApproval,
      reopenedApprovals: approvals.filter(({ reopenedAt }) => reopenedAt),
    };
  };
}
