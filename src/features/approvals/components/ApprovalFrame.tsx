import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";

import { useListApprovalPagesInfiniteQuery } from "../../../shared/api/approvals";
import type { MeetingDetail } from "../../../shared/api/generated";
import {
  Button,
  Card,
  getListItems,
  getVisibleData,
  QuerySection,
  SectionHeader,
} from "../../../shared/components";
import { ApprovalByline } from "./ApprovalByline";
import { ApproveButton } from "./ApproveButton";
import { CurrentApprovalCard } from "./CurrentApprovalCard";

/** Shows the approval in force above `children`, and Approve and the reopened approvals below. */
export function ApprovalFrame({
  meeting,
  children,
}: PropsWithChildren<{ meeting: MeetingDetail }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, allowedActions, minutesApprovedAt } = meeting;
  const query = useListApprovalPagesInfiniteQuery({ id });
  const approvals = getListItems(getVisibleData(query));
  const currentApproval = approvals.find(({ reopenedAt }) => !reopenedAt);
  const reopenedApprovals = approvals.filter(({ reopenedAt }) => reopenedAt);

  return (
    <>
      {!!minutesApprovedAt && (
        <QuerySection query={query}>
          {() =>
            currentApproval && (
              <CurrentApprovalCard
                approval={currentApproval}
                canReopen={allowedActions.includes("reopen_minutes")}
              />
            )
          }
        </QuerySection>
      )}
      {children}
      {allowedActions.includes("approve_minutes") && <ApproveButton meeting={meeting} />}
      {reopenedApprovals.length > 0 && <SectionHeader title={t("approvals.earlier")} />}
      {reopenedApprovals.map((approval) => (
        <Card
          key={approval.id}
          onPress={() => navigation.navigate("ApprovedVersion", { approvalId: approval.id })}
        >
          <ApprovalByline approval={approval} />
        </Card>
      ))}
      {query.hasNextPage && (
        <Button
          variant="text"
          size="small"
          label={t("common.showMore")}
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}
