import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { PageProps } from "../../../core/navigation/routes";
import { spacing } from "../../../core/theme";
import { useScreenMasking } from "../../../hooks/useScreenMasking";
import { useGetRiskQuery } from "../../../shared/api/risks";
import { getVisibleData, QueryView, Screen, Text } from "../../../shared/components";
import { HistorySection } from "../../history/components/HistorySection";
import { PlanSection } from "../components/PlanSection";
import { RiskProperties } from "../components/RiskProperties";
import { ScoreCard } from "../components/ScoreCard";
import { PLAN_NAMES } from "../formValues";
import { useRiskMenuItems } from "../hooks/useRiskMenuItems";

export function RiskDetailPage({ navigation, route }: PageProps<"RiskDetail">) {
  const { t } = useTranslation();
  const { riskId } = route.params;
  const query = useGetRiskQuery({ id: riskId });
  const menuItems = useRiskMenuItems(getVisibleData(query));
  useScreenMasking();

  return (
    <Screen title={t("risks.risk")} menuItems={menuItems}>
      {/* A link can change `riskId`; the key discards a drawer that edits the former risk. */}
      <QueryView key={riskId} query={query}>
        {(risk) => (
          <>
            <View style={styles.summary}>
              <Text role="heading" variant="pageTitle" selectable>
                {risk.title}
              </Text>
              <ScoreCard
                risk={risk}
                onPress={() => navigation.navigate("RiskEditor", { riskId })}
              />
              <RiskProperties risk={risk} />
            </View>
            {PLAN_NAMES.map((name) => (
              <PlanSection key={name} risk={risk} name={name} />
            ))}
            <HistorySection subjectType="risk" subjectId={riskId} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
});
