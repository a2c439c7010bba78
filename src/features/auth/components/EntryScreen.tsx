import type { ComponentProps, PropsWithChildren } from "react";
import { StyleSheet } from "react-native";

import { sizes } from "../../../core/theme";
import { IconHeader, Screen, ScrollContent } from "../../../shared/components";
import { useHardwareBack } from "../hooks/useHardwareBack";

interface EntryScreenProps extends PropsWithChildren, ComponentProps<typeof IconHeader> {
  /** Adds a Back button. */
  onBack?: () => void;
}

/** The frame of the sign-in and 2FA steps: an icon header above scrolling content. */
export function EntryScreen({ onBack, children, ...headerProps }: EntryScreenProps) {
  useHardwareBack(onBack);
  return (
    <Screen title={onBack && ""} onBack={onBack}>
      <ScrollContent contentContainerStyle={!onBack && styles.contentWithoutHeader}>
        <IconHeader {...headerProps} />
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  contentWithoutHeader: { paddingTop: sizes.header },
});
