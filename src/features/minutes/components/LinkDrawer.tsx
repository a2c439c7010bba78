import { FormikProvider, useFormik } from "formik";
import { type Ref, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { Button, ButtonRow, Drawer, TextField } from "../../../shared/components";
import { parseLinkAddress } from "../links";

interface LinkFormProps {
  onClose: () => void;
  onSubmit: (url: string, text: string) => void;
}

export function LinkDrawer({ isOpen, ...formProps }: LinkFormProps & { isOpen: boolean }) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  return (
    <Drawer
      isOpen={isOpen}
      title={t("minutes.link.add")}
      onClose={formProps.onClose}
      onOpened={() => inputRef.current?.focus()}
      isPadded
    >
      <LinkForm {...formProps} inputRef={inputRef} />
    </Drawer>
  );
}

function LinkForm({ onClose, onSubmit, inputRef }: LinkFormProps & { inputRef: Ref<TextInput> }) {
  const { t } = useTranslation();
  // `useForm` would refuse offline, and this form sends no request.
  const form = useFormik({
    initialValues: { address: "", text: "" },
    validate: ({ address }) =>
      parseLinkAddress(address) ? {} : { address: t("minutes.link.invalidAddress") },
    onSubmit({ address, text }) {
      const url = parseLinkAddress(address);
      onClose();
      if (url) onSubmit(url, text.trim());
    },
  });

  return (
    <FormikProvider value={form}>
      <TextField
        ref={inputRef}
        name="address"
        label={t("minutes.link.address")}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        name="text"
        label={t("minutes.link.text")}
        hint={t("minutes.link.textHint")}
        isOptional
      />
      <ButtonRow>
        <Button variant="secondary" label={t("common.cancel")} onPress={onClose} />
        <Button label={t("common.add")} onPress={form.handleSubmit} />
      </ButtonRow>
    </FormikProvider>
  );
}
