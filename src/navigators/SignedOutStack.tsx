import { createNativeStackNavigator } from "@react-navigation/native-stack";

import type { StackParams } from "../core/navigation/routes";
import { AcceptInvitationPage } from "../features/auth/pages/AcceptInvitationPage";
import { ForgotPasswordPage } from "../features/auth/pages/ForgotPasswordPage";
import { ResetPasswordPage } from "../features/auth/pages/ResetPasswordPage";
import { SignInPage } from "../features/auth/pages/SignInPage";

const Stack = createNativeStackNavigator<StackParams>();

export function SignedOutStack() {
  return (
    <Stack.Navigator initialRouteName="SignIn" screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInPage} />
      <Stack.Screen name="AcceptInvitation" component={AcceptInvitationPage} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordPage} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordPage} />
    </Stack.Navigator>
  );
}
