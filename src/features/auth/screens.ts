import type { FeatureScreens } from "../../core/navigation/routes";
import { AcceptInvitationPage } from "./pages/AcceptInvitationPage";
import { ForgotPasswordPage } from "./pages/ForgotPasswordPage";
import { ResetPasswordPage } from "./pages/ResetPasswordPage";
import { SignInPage } from "./pages/SignInPage";

export const authScreens: FeatureScreens = {
  signedOut: {
    SignIn: SignInPage,
    AcceptInvitation: AcceptInvitationPage,
    ForgotPassword: ForgotPasswordPage,
    ResetPassword: ResetPasswordPage,
  },
};
