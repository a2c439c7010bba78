import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useIsOrganiser } from "../../../hooks/useCurrentMember";
import { useListRiskPagesInfiniteQuery } from "../../../shared/api/risks";
import { PagedSection } from "../../../shared/components";
import { RiskRow } from "./RiskRow";

/** The risks of one meeting, for a page that supplies the gutter and the scrolling. */
export function MeetingRisksSection({ meetingId }: { meetingId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOrganiser = useIsOrganiser();
  const query = useListRiskPagesInfiniteQuery({ meetingId });
  const addAction = {
    label: t("common.add"),
    icon: "plus" as const,
    "aria-label": t("risks.addRisk"),
    onPress: () => navigation.navigate("RiskEditor", { meetingId }),
  };

  return (
    <PagedSection
      title={t("risks.risks")}
      count={query.currentData?.pages[0]?.totalCount || undefined}
      action={isOrganiser ? addAction : undefined}
      query={query}
      emptyText={isOrganiser ? t("risks.empty.meeting") : t("risks.empty.memberHint")}
      renderItem={(risk, rowProps) => <RiskRow risk={risk} {...rowProps} />}
    />
  );
}
