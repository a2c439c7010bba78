import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo, useSyncExternalStore } from "react";

import { i18n } from "../../../core/i18n";
import { useServices } from "../../../core/services";
import { showToast } from "../../../shared/components";
import { useAppDispatch } from "../../../store";
import { getAccessToken } from "../../../store/sessionThunks";
import { Playback, type PlaybackState } from "../model/Playback";

/** Shorter than the margin by which a token is replaced before it expires. */
const TOKEN_CHECK_INTERVAL_MS = 20_000;

/** Returns the page's playback, which stops when the page loses focus. */
export function usePlayback(recordingId: string): Playback {
  const { apiUrl, startPlayer } = useServices();
  const dispatch = useAppDispatch();

  const playback = useMemo(
    () =>
      new Playback({
        url: `${apiUrl}/recordings/${encodeURIComponent(recordingId)}/audio`,
        startPlayer,
        getAccessToken: () => dispatch(getAccessToken()),
        canPlay() {
          const isRecording = dispatch((_dispatch, getState) => !!getState().recorder.active);
          if (isRecording) showToast(i18n.t("recordings.player.whileRecording"), "warning");
          return !isRecording;
        },
        onError: () => showToast(i18n.t("recordings.player.failed"), "error"),
      }),
    [apiUrl, dispatch, recordingId, startPlayer],
  );

  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(() => {
        if (playback.getState().state !== "paused") void playback.authorisePlayer();
      }, TOKEN_CHECK_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        playback.release();
      };
    }, [playback]),
  );

  return playback;
}

/** Renders the caller again only when the selected primitive changes. */
export function usePlaybackValue<Value extends string | number | boolean>(
  playback: Playback,
  select: (state: PlaybackState) => Value,
): Value {
  return useSyncExternalStore(playback.subscribe, () => select(playback.getState()));
}
