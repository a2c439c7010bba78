import { Toasts } from "@backpackapp-io/react-native-toast";
import {
  createContext,
  type PropsWithChildren,
  useContext,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
} from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

import { ConfirmDialog, type ConfirmOptions } from "./ConfirmDialog";

interface Overlays {
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  /** Answers the open confirm dialog, if any, with false. */
  cancelConfirm: () => void;
  /** Counts a drawer as open until the returned function is called. */
  registerDrawer: () => () => void;
}

interface ConfirmRequest {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

const OverlayContext = createContext<Overlays | null>(null);

/** Hosts drawers, the confirm dialog and toasts above `children`. */
export function OverlayProvider({ children }: PropsWithChildren) {
  const [confirmRequest, setConfirmRequest] = useState<ConfirmRequest | null>(null);
  const [drawerCount, setDrawerCount] = useState(0);

  const overlays = useMemo<Overlays>(
    () => ({
      confirm(options) {
        Keyboard.dismiss();
        return new Promise((resolve) => setConfirmRequest({ options, resolve }));
      },
      cancelConfirm: () => setConfirmRequest(null),
      registerDrawer() {
        setDrawerCount((count) => count + 1);
        return () => setDrawerCount((count) => count - 1);
      },
    }),
    [],
  );

  // A request that is cancelled or replaced resolves to false; an answered one is already settled.
  useEffect(() => () => confirmRequest?.resolve(false), [confirmRequest]);

  function answerRequest(isConfirmed: boolean) {
    confirmRequest?.resolve(isConfirmed);
    setConfirmRequest(null);
  }

  return (
    <OverlayContext value={overlays}>
      <Portal.Host>
        <View
          aria-hidden={drawerCount > 0 || !!confirmRequest}
          collapsable={false}
          style={styles.content}
        >
          {children}
        </View>
        {confirmRequest && <ConfirmDialog {...confirmRequest.options} onAnswer={answerRequest} />}
      </Portal.Host>
      <Toasts globalAnimationType="fade" globalLimit={2} preventScreenReaderFromHiding />
    </OverlayContext>
  );
}

function useOverlays(): Overlays {
  const overlays = useContext(OverlayContext);
  if (!overlays) throw new Error("Drawers and dialogs require an OverlayProvider.");
  return overlays;
}

/** Returns a function that opens the confirm dialog and resolves to true if the user confirms. */
export function useConfirm(): Overlays["confirm"] {
  return useOverlays().confirm;
}

/** Closes the confirm dialog when the calling component unmounts. */
export function useConfirmCleanup(): void {
  const { cancelConfirm } = useOverlays();
  useEffect(() => cancelConfirm, [cancelConfirm]);
}

/** Hides the screens from screen readers while the calling drawer is mounted. */
export function useDrawerRegistration(): void {
  const { registerDrawer } = useOverlays();
  useLayoutEffect(() => registerDrawer(), [registerDrawer]);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
