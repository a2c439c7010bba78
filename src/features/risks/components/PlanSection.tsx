import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { RiskDetail } from "../../../shared/api/generated";
import { useUpdateRiskMutation } from "../../../shared/api/risks";
import { SectionHeader, Text, TextEditDrawer } from "../../../shared/components";
import { MAX_PLAN_LENGTH, type PLAN_NAMES } from "../formValues";

interface PlanSectionProps {
  risk: RiskDetail;
  name: (typeof PLAN_NAMES)[number];
}

export function PlanSection({ risk, name }: PlanSectionProps) {
  const { t } = useTranslation();
  const [updateRisk] = useUpdateRiskMutation();
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const plan = risk[name];
  const title = t(`risks.fields.${name}`);
  const action = plan ? "edit" : "add";

  return (
    <View>
      <SectionHeader
        title={title}
        action={{
          label: t(`common.${action}`),
          icon: plan ? undefined : "plus",
          "aria-label": t(`risks.plans.${name}.${action}`),
          onPress: () => setIsDrawerOpen(true),
        }}
      />
      <Text
        variant={plan ? "body" : "bodySmall"}
        color={plan ? "textSecondary" : "textMuted"}
        selectable={!!plan}
      >
        {plan || t(`risks.plans.${name}.empty`)}
      </Text>
      <TextEditDrawer
        isOpen={isDrawerOpen}
        onClose={() => setIsDrawerOpen(false)}
        title={title}
        name={name}
        label={t(`risks.plans.${name}.prompt`)}
        initialText={plan}
        maxLength={MAX_PLAN_LENGTH}
        isOptional
        onSubmit={(text) => updateRisk({ id: risk.id, riskUpdate: { [name]: text } }).unwrap()}
      />
    </View>
  );
}
