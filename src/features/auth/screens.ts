import type { FeatureScreens } from "../../core/navigation/routes";
import { SignInPage } from "./pages/SignInPage";

export const authScreens: FeatureScreens = { signedOut: { SignIn: SignInPage } };
