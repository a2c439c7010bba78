import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { type PropsWithChildren, useEffect, useEffectEvent, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { BackHandler, Pressable, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Portal } from "react-native-paper";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radius, spacing, useTheme } from "../../core/theme";
import { useDrawerRegistration } from "./OverlayProvider";
import { Text } from "./Text";

const FULL_HEIGHT_SNAP_POINTS = ["100%"];
const ANIMATION_CONFIG = { duration: 220 };
const FADE_IN = FadeIn.duration(150);
const FADE_OUT = FadeOut.duration(150);

export interface DrawerProps extends PropsWithChildren {
  isOpen: boolean;
  /** Called for a swipe down, a press on the backdrop and Android Back. */
  onClose: () => void;
  /** Called once the drawer has slid in. Focus an input here, since `autoFocus` comes too early. */
  onOpened?: () => void;
  title: string;
  /** Fills the screen, for content that scrolls itself. Otherwise the drawer fits its content. */
  isFullHeight?: boolean;
  /** Pads the content. Rows bring their own gutter. */
  isPadded?: boolean;
  /** Set it to false where `onClose` may leave the drawer open, since a swipe cannot be undone. */
  isSwipeable?: boolean;
}

/** A bottom drawer. `children` render in a portal, without the contexts of the calling screen. */
export function Drawer({ isOpen, ...sheetProps }: DrawerProps) {
  // The portal's host is above the screens' error boundary, so a render error is thrown again here.
  const [renderError, setRenderError] = useState<unknown>();
  if (renderError) throw renderError;
  if (!isOpen) return null;
  return (
    <Portal>
      <ErrorBoundary fallback={null} onError={setRenderError}>
        <DrawerSheet {...sheetProps} />
      </ErrorBoundary>
    </Portal>
  );
}

function DrawerSheet({
  onClose,
  onOpened,
  title,
  isFullHeight = false,
  isPadded = false,
  isSwipeable = true,
  children,
}: Omit<DrawerProps, "isOpen">) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const closeDrawer = useEffectEvent(onClose);
  useDrawerRegistration();

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      closeDrawer();
      return true;
    });
    return () => subscription.remove();
  }, []);

  // The sheet extends under the keyboard. In a shrinking container the library would not move a
  // sheet that must then fill it: `setToPosition` ignores position 0.
  const bottomInset = Math.max(keyboardHeight, insets.bottom);
  const content = (
    <>
      <View style={[styles.header, { borderColor: colors.divider }]}>
        <Text role="heading" variant="cardTitle" align="center" numberOfLines={2}>
          {title}
        </Text>
      </View>
      <View style={[isFullHeight && styles.fill, isPadded && styles.paddedContent]}>
        {children}
      </View>
    </>
  );

  return (
    <Animated.View entering={FADE_IN} exiting={FADE_OUT} style={styles.fill}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={styles.fill}
      >
        <Pressable
          role="button"
          aria-label={t("common.closeDrawer")}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
        />
        <View
          pointerEvents="box-none"
          style={[styles.fill, { marginTop: insets.top + spacing.md }]}
        >
          <BottomSheet
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            animationConfigs={ANIMATION_CONFIG}
            snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
            enableDynamicSizing={!isFullHeight}
            enableContentPanningGesture={isSwipeable && !isFullHeight}
            enablePanDownToClose={isSwipeable}
            enableOverDrag={false}
            overDragResistanceFactor={0}
            onChange={(index) => index === 0 && onOpened?.()}
            onClose={onClose}
            backgroundComponent={null}
            handleComponent={DrawerHandle}
            style={[styles.sheet, { backgroundColor: colors.overlay }]}
          >
            {isFullHeight ? (
              <View style={[styles.fill, { paddingBottom: bottomInset }]}>{content}</View>
            ) : (
              <BottomSheetScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ paddingBottom: bottomInset + spacing.md }}
              >
                {content}
              </BottomSheetScrollView>
            )}
          </BottomSheet>
        </View>
      </View>
    </Animated.View>
  );
}

function DrawerHandle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { borderTopLeftRadius: radius.drawer, borderTopRightRadius: radius.drawer },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: radius.pill,
  },
  header: {
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.sm,
    paddingBottom: 14,
    borderBottomWidth: 1,
  },
  paddedContent: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});
