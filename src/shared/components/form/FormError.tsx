import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";

import { getErrorMessage, isOfflineError } from "../../api/errors";
import { Banner } from "../Banner";
import type { SubmitFailure } from "./useForm";

/** Says why the enclosing form's last submission failed. */
export function FormError({ isRounded = true }: { isRounded?: boolean }) {
  const { t } = useTranslation();
  const failure: SubmitFailure | undefined = useFormikContext().status;
  if (!failure) return null;
  const message = isOfflineError(failure.error)
    ? t("common.offlineRefusal")
    : getErrorMessage(failure.error);
  return <Banner tone="error" message={message} isRounded={isRounded} />;
}
