import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { subscribeToAppState } from "../../../core/appState";
import { useServices } from "../../../core/services";
import { showToast } from "../../../shared/components";
import { useAppDispatch } from "../../../store";
import type { DraftId } from "../../../store/minutesDraftsSlice";
import { saveDraft } from "../../../store/minutesDraftsThunks";

export const AUTOSAVE_INTERVAL_MS = 10_000;

/**
 * Saves the draft at each interval, on leaving the foreground, on reconnecting and on unmount.
 * `isPaused` suspends all but the last, for a draft that the server is known to refuse.
 */
export function useAutosave(draftId: DraftId, isPaused: boolean) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { connectivity } = useServices();
  const [runningCount, setRunningCount] = useState(0);
  const [error, setError] = useState<unknown>();

  async function saveNow() {
    setRunningCount((count) => count + 1);
    try {
      await dispatch(saveDraft(draftId));
      setError(undefined);
    } catch (saveError) {
      setError(saveError);
    } finally {
      setRunningCount((count) => count - 1);
    }
  }

  const saveUnlessPaused = useEffectEvent(() => {
    if (!isPaused) void saveNow();
  });
  const saveOnUnmount = useEffectEvent(() => {
    dispatch(saveDraft(draftId)).catch(() => showToast(t("minutes.draft.kept"), "warning"));
  });

  useEffect(() => {
    const timer = setInterval(() => saveUnlessPaused(), AUTOSAVE_INTERVAL_MS);
    const unsubscribeFromAppState = subscribeToAppState((appState) => {
      if (appState !== "active") saveUnlessPaused();
    });
    const unsubscribeFromConnectivity = connectivity.subscribe(() => saveUnlessPaused());
    return () => {
      clearInterval(timer);
      unsubscribeFromAppState();
      unsubscribeFromConnectivity();
      saveOnUnmount();
    };
  }, [connectivity]);

  return { isSaving: runningCount > 0, error, saveNow };
}
