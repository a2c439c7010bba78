import type { PageProps } from "../../../core/navigation/routes";
import { SetPasswordScreen } from "../components/SetPasswordScreen";

export function ResetPasswordPage({ route }: PageProps<"ResetPassword">) {
  // The key refills the form when a mailed link opens while the page is showing.
  return <SetPasswordScreen key={route.params?.code} {...route.params} purpose="reset" />;
}
