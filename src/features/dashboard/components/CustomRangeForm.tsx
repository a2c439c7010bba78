import { FormikProvider, useFormik } from "formik";
import { useTranslation } from "react-i18next";

import { Button, DateField } from "../../../shared/components";
import type { DateRange } from "../dateRange";

interface CustomRangeFormProps {
  initialRange: DateRange;
  onSubmit: (range: DateRange) => void;
}

export function CustomRangeForm({ initialRange, onSubmit }: CustomRangeFormProps) {
  const { t } = useTranslation();
  // Not `useForm`, which refuses offline: a cached range can be read without a connection.
  const form = useFormik({
    initialValues: initialRange,
    validate: ({ from, to }) => (to < from ? { to: t("dashboard.range.reversed") } : {}),
    onSubmit: (range) => onSubmit(range),
  });
  return (
    <FormikProvider value={form}>
      <DateField name="from" label={t("dashboard.range.from")} />
      <DateField name="to" label={t("dashboard.range.to")} />
      <Button label={t("dashboard.range.apply")} onPress={form.handleSubmit} />
    </FormikProvider>
  );
}
