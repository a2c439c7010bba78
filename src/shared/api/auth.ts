import { generatedApi } from "./generated";
import { invalidateChanges } from "./tags";

const invalidateMember = invalidateChanges(() => ({ type: "member" }));

const authApi = generatedApi.enhanceEndpoints({
  endpoints: {
    confirmTwoFactor: { invalidatesTags: invalidateMember },
    disableTwoFactor: { invalidatesTags: invalidateMember },
  },
});

export const {
  useChangePasswordMutation,
  useConfirmTwoFactorMutation,
  useDisableTwoFactorMutation,
  useRequestPasswordResetMutation,
  useResetPasswordMutation,
  useSetUpTwoFactorMutation,
  useSignInMutation,
  useVerifyTwoFactorMutation,
} = authApi;
