import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { type FormikProps, FormikProvider, type FormikValues } from "formik";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { Banner } from "../Banner";
import { Screen } from "../Screen";
import { ScrollContent } from "../ScrollContent";
import { FormError } from "./FormError";
import { useDiscardConfirmation } from "./useDiscardConfirmation";

interface EditorScreenProps<Values> extends PropsWithChildren {
  title: string;
  /** The result of `useForm`. */
  form: FormikProps<Values>;
  submitLabel?: string;
  footer?: ReactNode;
}

/** A full-page form with Close and Save. It asks before any navigation discards its input. */
export function EditorScreen<Values extends FormikValues>({
  title,
  form,
  submitLabel,
  footer,
  children,
}: EditorScreenProps<Values>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();

  usePreventRemove(form.dirty, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  function submitForm() {
    Keyboard.dismiss();
    form.handleSubmit();
  }

  return (
    <FormikProvider value={form}>
      <Screen
        title={title}
        backButton="close"
        action={{
          label: submitLabel ?? t("common.save"),
          isLoading: form.isSubmitting,
          onPress: submitForm,
        }}
        footer={footer}
      >
        {/* The invalid field can be outside the viewport, so the banner stays under the header. */}
        {form.submitCount > 0 && !form.isValid ? (
          <Banner tone="error" message={t("common.invalidForm")} />
        ) : (
          <FormError isRounded={false} />
        )}
        <ScrollContent>{children}</ScrollContent>
      </Screen>
    </FormikProvider>
  );
}
