import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { SignedInParams } from "../../../core/navigation/routes";
import type { Dashboard } from "../../../shared/api/generated";
import { Badge, Touchable } from "../../../shared/components";
import { ChartCard } from "./ChartCard";
import { RiskMatrix } from "./RiskMatrix";

const BADGE_TONES = { critical: "critical", high: "warning" } as const;

export function RiskCard({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { from, to } = dashboard;
  const openRisks = (params: SignedInParams["FilteredRisks"]) =>
    navigation.navigate("FilteredRisks", { ...params, from, to });

  const levelBadges = dashboard.risksByLevel.map(({ riskLevel, count }) => {
    if (count === 0 || (riskLevel !== "critical" && riskLevel !== "high")) return null;
    return (
      <Touchable
        key={riskLevel}
        onPress={() =>
          openRisks({ title: t(`dashboard.lists.riskLevels.${riskLevel}`), riskLevel })
        }
      >
        <Badge
          label={t(`dashboard.matrix.levelCounts.${riskLevel}`, { count })}
          tone={BADGE_TONES[riskLevel]}
        />
      </Touchable>
    );
  });

  return (
    <ChartCard
      title={t("dashboard.matrix.title")}
      headerActions={levelBadges}
      total={{
        label: t("dashboard.lists.openRisks"),
        count: dashboard.riskCount,
        onPress: () => openRisks({ title: t("dashboard.lists.openRisks") }),
      }}
    >
      <RiskMatrix
        cells={dashboard.riskMatrix}
        onCellPress={({ probability, severity }) =>
          openRisks({ title: t("risks.formula", { probability, severity }), probability, severity })
        }
      />
    </ChartCard>
  );
}
