import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { RiskRow as RiskSummary } from "../../../shared/api/generated";
import { Avatar, ListRow, type ListRowProps, Text } from "../../../shared/components";
import { memoiseRow } from "../../../shared/utils/memoiseRow";
import { RiskStatusBadge } from "./RiskStatusBadge";
import { ScoreTile } from "./ScoreTile";

interface RiskRowProps extends Pick<ListRowProps, "hasGutter" | "hasDivider"> {
  risk: RiskSummary;
}

export const RiskRow = memoiseRow(function RiskRow({ risk, ...rowProps }: RiskRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isClosed = risk.status === "closed";
  return (
    <ListRow
      title={risk.title}
      titleColor={isClosed ? "textMuted" : "text"}
      subtitle={
        <>
          <Text variant="bodySmall" color="textSecondary">
            {t(`risks.levels.${risk.riskLevel}`)}
          </Text>
          <RiskStatusBadge status={risk.status} />
        </>
      }
      leading={<ScoreTile score={risk.score} isClosed={isClosed} />}
      trailing={<Avatar name={risk.owner.name} size="small" isLabelled />}
      onPress={() => navigation.navigate("RiskDetail", { riskId: risk.id })}
      {...rowProps}
    />
  );
});
