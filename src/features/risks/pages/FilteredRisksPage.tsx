import { useTranslation } from "react-i18next";

import type { PageProps } from "../../../core/navigation/routes";
import { useScreenMasking } from "../../../hooks/useScreenMasking";
import { useTimeZone } from "../../../hooks/useTimeZone";
import { EmptyState, Screen } from "../../../shared/components";
import { RiskList } from "../components/RiskList";

/** The risks behind one number or cell of the dashboard. */
export function FilteredRisksPage({ route }: PageProps<"FilteredRisks">) {
  const { t } = useTranslation();
  const { title, ...criteria } = route.params;
  const timeZone = useTimeZone();
  useScreenMasking();

  return (
    <Screen title={title}>
      <RiskList
        criteria={{ ...criteria, timeZone }}
        empty={
          <EmptyState
            icon="shield-check"
            title={t("risks.empty.filtered")}
            description={t("risks.empty.dashboardHint")}
          />
        }
      />
    </Screen>
  );
}
