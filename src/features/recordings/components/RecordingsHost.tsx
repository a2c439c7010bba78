import { NavigationContainerRefContext } from "@react-navigation/native";
import {
  type PropsWithChildren,
  useCallback,
  useContext,
  useMemo,
  useSyncExternalStore,
} from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "../../../core/theme";
import { Banner } from "../../../shared/components";
import { type RootState, useAppSelector } from "../../../store";
import { selectActiveRecordingId } from "../../../store/recorderSlice";
import { selectUnsentRecordings } from "../../../store/uploadsSlice";
import { useRecorderMonitor } from "../hooks/useRecorderMonitor";
import { useRecoveryOffer } from "../hooks/useRecoveryOffer";
import { useUploadQueue } from "../hooks/useUploadQueue";
import { ActiveRecordingBanner } from "./ActiveRecordingBanner";

function selectBlockedUploadCount(state: RootState): number {
  return selectUnsentRecordings(state).filter(
    ({ status }) => status !== "recording" && status !== "queued",
  ).length;
}

/**
 * Runs the recorder and the upload queue above the navigators, so that both outlive any screen
 * and the session, and shows their banner above `children`.
 */
export function RecordingsHost({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContainerRefContext);
  const routeName = useSyncExternalStore(
    useCallback(
      (listener) => navigation?.addListener("state", listener) ?? (() => {}),
      [navigation],
    ),
    () => (navigation?.isReady() ? navigation.getCurrentRoute()?.name : undefined),
  );
  const isRecording = useAppSelector(selectActiveRecordingId) !== undefined;
  const blockedUploadCount = useAppSelector(selectBlockedUploadCount);
  useRecorderMonitor();
  useRecoveryOffer();
  useUploadQueue();

  const showsRecorder = isRecording && routeName !== "Recorder";
  const showsBlockedUploads = !isRecording && blockedUploadCount > 0 && routeName === "Home";
  const hasBanner = showsRecorder || showsBlockedUploads;
  const contentInsets = useMemo(
    () => (hasBanner ? { ...insets, top: 0 } : insets),
    [hasBanner, insets],
  );

  return (
    <View style={styles.fill}>
      {showsRecorder && <ActiveRecordingBanner />}
      {showsBlockedUploads && (
        <View style={{ paddingTop: insets.top, backgroundColor: colors.warningTint }}>
          <Banner
            icon="cloud-upload"
            message={t("recordings.banner.unsent", { count: blockedUploadCount })}
            action={{
              label: t("recordings.banner.review"),
              onPress: () => navigation?.navigate("UnsentRecordings"),
            }}
          />
        </View>
      )}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
