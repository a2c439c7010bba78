import { useAppSelector } from "../store";
import { selectSessionStatus } from "../store/sessionSlice";
import { MemberLoader } from "./MemberLoader";
import { SignedInStack } from "./SignedInStack";
import { SignedOutStack } from "./SignedOutStack";

export function RootNavigator() {
  const status = useAppSelector(selectSessionStatus);

  if (status === "restoring") return null;
  if (status === "signedOut") return <SignedOutStack />;
  return (
    <MemberLoader>
      <SignedInStack />
    </MemberLoader>
  );
}
