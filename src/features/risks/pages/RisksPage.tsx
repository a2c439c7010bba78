import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { TabPageProps } from "../../../core/navigation/routes";
import { useIsOrganiser } from "../../../hooks/useCurrentMember";
import { useScreenMasking } from "../../../hooks/useScreenMasking";
import type { RiskStatus } from "../../../shared/api/generated";
import { EmptyState, FloatingButton, PillTabs, Screen } from "../../../shared/components";
import { RiskList } from "../components/RiskList";
import { RISK_STATUSES } from "../components/RiskStatusBadge";

type RiskFilter = RiskStatus | "open" | "all";

const FILTERS: RiskFilter[] = ["open", ...RISK_STATUSES, "all"];

function isStatus(filter: RiskFilter): filter is RiskStatus {
  return filter !== "open" && filter !== "all";
}

export function RisksPage({ navigation }: TabPageProps<"Risks">) {
  const { t } = useTranslation();
  const isOrganiser = useIsOrganiser();
  const [filter, setFilter] = useState<RiskFilter>("open");
  const roleHint = isOrganiser ? t("risks.empty.organiserHint") : t("risks.empty.memberHint");
  useScreenMasking();

  return (
    <Screen>
      <PillTabs
        tabs={FILTERS.map((value) => ({
          value,
          label: isStatus(value) ? t(`risks.statuses.${value}`) : t(`risks.filters.${value}`),
        }))}
        value={filter}
        onChange={setFilter}
      />
      <RiskList
        // A new key starts another filter at its first row.
        key={filter}
        criteria={isStatus(filter) ? { status: filter } : { includeClosed: filter === "all" }}
        hasFloatingButton={isOrganiser}
        empty={
          <EmptyState
            icon="shield-check"
            title={t(`risks.empty.${isStatus(filter) ? "filtered" : filter}`)}
            description={isStatus(filter) ? t("risks.empty.statusHint") : roleHint}
          />
        }
      />
      {isOrganiser && (
        <FloatingButton
          aria-label={t("risks.newRisk")}
          onPress={() => navigation.navigate("RiskEditor", {})}
        />
      )}
    </Screen>
  );
}
