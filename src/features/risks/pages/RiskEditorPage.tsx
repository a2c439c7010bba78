import { skipToken } from "@reduxjs/toolkit/query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { PageProps } from "../../../core/navigation/routes";
import { useEditedRecord } from "../../../hooks/useEditedRecord";
import { useScreenMasking } from "../../../hooks/useScreenMasking";
import type { RiskDetail } from "../../../shared/api/generated";
import {
  useCreateRiskMutation,
  useGetRiskQuery,
  useUpdateRiskMutation,
} from "../../../shared/api/risks";
import { EditorScreen, QueryView, Screen, showToast, useForm } from "../../../shared/components";
import { getChangedFields } from "../../../shared/utils/forms";
import { RiskFields } from "../components/RiskFields";
import {
  buildRequestBody,
  buildRiskSchema,
  getDefaultValues,
  getStoredValues,
} from "../formValues";

export function RiskEditorPage(pageProps: PageProps<"RiskEditor">) {
  const { t } = useTranslation();
  const { riskId } = pageProps.route.params;
  const query = useGetRiskQuery(riskId ? { id: riskId } : skipToken);
  const risk = useEditedRecord(riskId, query);
  const title = riskId ? t("risks.editor.editTitle") : t("risks.newRisk");
  useScreenMasking();

  if (riskId && !risk) {
    return (
      <Screen title={title} backButton="close">
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  return <RiskEditor title={title} risk={risk} {...pageProps} />;
}

interface RiskEditorProps extends PageProps<"RiskEditor"> {
  title: string;
  risk?: RiskDetail;
}

function RiskEditor({ title, risk, navigation, route }: RiskEditorProps) {
  const { t } = useTranslation();
  const { meetingId } = route.params;
  const [createRisk] = useCreateRiskMutation();
  const [updateRisk] = useUpdateRiskMutation();
  const [initialValues] = useState(() =>
    risk ? getStoredValues(risk) : getDefaultValues(meetingId),
  );

  const form = useForm({
    initialValues,
    validationSchema: buildRiskSchema(t),
    onSubmit(values, idempotencyKey) {
      const body = buildRequestBody(values);
      if (!risk) return createRisk({ riskCreate: { ...body, idempotencyKey } }).unwrap();
      const riskUpdate = getChangedFields(buildRequestBody(initialValues), body);
      return updateRisk({ id: risk.id, riskUpdate }).unwrap();
    },
    onSuccess(savedRisk) {
      showToast(risk ? t("risks.editor.saved") : t("risks.editor.created"));
      // The page of a risk or meeting shows the result; a filtered list may not.
      if (risk || meetingId) navigation.goBack();
      else navigation.replace("RiskDetail", { riskId: savedRisk.id });
    },
  });

  return (
    <EditorScreen title={title} form={form}>
      <RiskFields risk={risk} />
    </EditorScreen>
  );
}
