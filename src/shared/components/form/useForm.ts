import { randomUUID } from "expo-crypto";
import { type FormikConfig, type FormikProps, type FormikValues, useFormik } from "formik";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "../../../core/connectivity";
import { OFFLINE_ERROR } from "../../api/errors";

/** Formik's `status` after a failed submission. Validation would clear it from `errors`. */
export interface SubmitFailure {
  error: unknown;
  submittedValues: FormikValues;
}

interface Submission {
  idempotencyKey: string;
  valuesJson: string;
  isSaved: boolean;
}

interface FormOptions<Values, Result> extends Pick<
  FormikConfig<Values>,
  "initialValues" | "validationSchema" | "validate"
> {
  /** Sends `values` and rejects on failure, as a mutation's `unwrap()` does. */
  onSubmit: (values: Values, idempotencyKey: string) => Promise<Result>;
  /** Runs once the form counts as saved, so it can navigate without the discard question. */
  onSuccess?: (result: Result) => void;
}

/**
 * Formik with the app's submission rules: offline it refuses, a failure keeps the input, and all
 * attempts to save the same values share an idempotency key.
 */
export function useForm<Values extends FormikValues, Result>({
  onSubmit,
  onSuccess,
  ...formikConfig
}: FormOptions<Values, Result>): FormikProps<Values> {
  const { language } = useTranslation().i18n;
  const isOnline = useIsOnline();
  const submissionRef = useRef<Submission | null>(null);
  const [success, setSuccess] = useState<{ result: Result } | null>(null);

  const form: FormikProps<Values> = useFormik<Values>({
    ...formikConfig,
    async onSubmit(values, { resetForm, setStatus }) {
      // Any edit takes a new key: the server answers a used key with its first record, so an edit
      // after a lost response would be dropped. A repeated press keeps the key.
      const valuesJson = JSON.stringify(values);
      if (
        submissionRef.current?.valuesJson !== valuesJson ||
        (submissionRef.current.isSaved && form.dirty)
      ) {
        submissionRef.current = { idempotencyKey: randomUUID(), valuesJson, isSaved: false };
      }
      const submission = submissionRef.current;
      const reportFailure = (error: unknown) =>
        setStatus({ error, submittedValues: values } satisfies SubmitFailure);

      if (!isOnline) return reportFailure(OFFLINE_ERROR);
      setStatus(undefined);
      try {
        const result = await onSubmit(values, submission.idempotencyKey);
        submission.isSaved = true;
        resetForm({ values });
        setSuccess({ result });
      } catch (error) {
        reportFailure(error);
      }
    },
  });

  const reportSuccess = useEffectEvent((result: Result) => onSuccess?.(result));
  useEffect(() => {
    if (success) reportSuccess(success.result);
  }, [success]);

  // Formik stores validation messages as text, in the language of the last validation.
  const retranslateErrors = useEffectEvent(() => {
    if (!form.isValid) void form.validateForm();
  });
  useEffect(() => retranslateErrors(), [language]);

  return form;
}
