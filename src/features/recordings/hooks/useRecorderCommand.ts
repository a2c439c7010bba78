import { useTranslation } from "react-i18next";

import { useServices } from "../../../core/services";
import { showToast } from "../../../shared/components";
import { useAppDispatch } from "../../../store";
import type { AppThunk } from "../../../store/sessionThunks";
import { StorageFullError } from "../model/recorderThunks";

/** Returns a function that runs a recorder thunk with haptic feedback and shows its failure. */
export function useRecorderCommand() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const dispatch = useAppDispatch();

  return async (command: AppThunk<Promise<void>>): Promise<void> => {
    haptics.playImpact();
    try {
      await dispatch(command);
    } catch (error) {
      const reason = error instanceof StorageFullError ? "noStorage" : "microphoneUnavailable";
      showToast(t(`recordings.recorder.${reason}`), "error");
    }
  };
}
