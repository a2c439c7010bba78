import { getIn, useField, useFormikContext } from "formik";

import { getFieldErrors } from "../../api/errors";
import type { SubmitFailure } from "./useForm";

interface FormField<Value> {
  value: Value;
  /** The validation error once the field is touched, else the server's error for this value. */
  error: string | undefined;
  setValue: (value: Value) => void;
  markTouched: () => void;
}

/** Connects a control to the field `name` of the enclosing form. */
export function useFormField<Value>(name: string): FormField<Value> {
  const { status, submitCount } = useFormikContext();
  const [{ value }, meta, helpers] = useField<Value>(name);

  const failure: SubmitFailure | undefined = status;
  const isSubmittedValue = failure && getIn(failure.submittedValues, name) === value;
  const serverError = isSubmittedValue ? getFieldErrors(failure.error)[name] : undefined;
  // For an array or object field, formik's `error` can hold the errors of its elements.
  const showsValidationError = (meta.touched || submitCount > 0) && typeof meta.error === "string";

  return {
    value,
    error: showsValidationError ? meta.error : serverError,
    setValue: (nextValue) => void helpers.setValue(nextValue),
    markTouched: () => void helpers.setTouched(true, false),
  };
}
