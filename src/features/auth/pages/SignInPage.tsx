import { Logo } from "../../../shared/components";

export function SignInPage() {
  return <Logo />;
}
