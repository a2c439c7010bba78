import { string } from "yup";

import { i18n } from "../../../core/i18n";

export const PASSWORD_LENGTHS = { minLength: 10, maxLength: 128 };

const getRequiredMessage = () => i18n.t("common.validation.required");

export const requiredTextSchema = string().trim().required(getRequiredMessage);

export const passwordSchema = string().required(getRequiredMessage);

// The server checks the full syntax, including international domain names.
export const emailSchema = requiredTextSchema.matches(/^[^\s@]+@[^\s@]+$/, {
  excludeEmptyString: true,
  message: () => i18n.t("auth.fieldErrors.invalid_email"),
});

export const newPasswordSchema = string().test(
  "length",
  () => i18n.t("auth.fields.newPasswordLength", PASSWORD_LENGTHS),
  (password = "") => {
    // The server counts code points, not UTF-16 units.
    const { length } = [...password];
    return length >= PASSWORD_LENGTHS.minLength && length <= PASSWORD_LENGTHS.maxLength;
  },
);

export const accountSchemas = { orgCode: requiredTextSchema, email: emailSchema };
