import { useTranslation } from "react-i18next";

import { useIsOrganiser } from "../../../hooks/useCurrentMember";
import {
  useListCarriedRiskPagesInfiniteQuery,
  useListCarriedTaskPagesInfiniteQuery,
} from "../../../shared/api/carryOver";
import type { MeetingDetail } from "../../../shared/api/generated";
import { PagedSection } from "../../../shared/components";
import { RiskRow } from "../../risks/components/RiskRow";
import { TaskRow } from "../../tasks/components/TaskRow";

/** The open work of the earlier connected meetings. */
export function CarriedOverSections({ meeting }: { meeting: MeetingDetail }) {
  const { t } = useTranslation();
  const isOrganiser = useIsOrganiser();
  const tasksQuery = useListCarriedTaskPagesInfiniteQuery({ id: meeting.id });
  const risksQuery = useListCarriedRiskPagesInfiniteQuery({ id: meeting.id });
  const taskCount = tasksQuery.currentData?.pages[0]?.totalCount;
  const riskCount = risksQuery.currentData?.pages[0]?.totalCount;

  // A member can have work from an earlier meeting whose `parentId` is hidden from them.
  if (!meeting.parentId && !taskCount && !riskCount) return null;
  return (
    <>
      <PagedSection
        title={t("meetings.carriedOver.tasks")}
        count={taskCount || undefined}
        query={tasksQuery}
        emptyText={t(isOrganiser ? "meetings.carriedOver.noTasks" : "tasks.empty.mine.description")}
        renderItem={(task, rowProps) => <TaskRow task={task} {...rowProps} />}
      />
      <PagedSection
        title={t("meetings.carriedOver.risks")}
        count={riskCount || undefined}
        query={risksQuery}
        emptyText={t(isOrganiser ? "meetings.carriedOver.noRisks" : "risks.empty.memberHint")}
        renderItem={(risk, rowProps) => <RiskRow risk={risk} {...rowProps} />}
      />
    </>
  );
}
