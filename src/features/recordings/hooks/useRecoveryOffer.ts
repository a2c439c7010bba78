import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { useConfirm } from "../../../shared/components";
import { formatTimecode } from "../../../shared/utils/dates";
import { useAppDispatch, useAppSelector } from "../../../store";
import { selectSessionStatus } from "../../../store/sessionSlice";
import { localRecordingChanged, QUEUED, selectUnsentRecordings } from "../../../store/uploadsSlice";
import { recoverRecordings } from "../model/localRecordings";

/** Finds the audio that a crash left behind, and offers it to its member for upload. */
export function useRecoveryOffer(): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const isRestored = useAppSelector((state) => selectSessionStatus(state) !== "restoring");
  const recovered = useAppSelector((state) =>
    selectUnsentRecordings(state).findLast(({ status }) => status === "recovered"),
  );

  useEffect(() => {
    if (isRestored) void dispatch(recoverRecordings());
  }, [dispatch, isRestored]);

  const offerUpload = useEffectEvent(async () => {
    if (!recovered) return;
    const isConfirmed = await confirm({
      title: t("recordings.recovery.title"),
      message: t("recordings.recovery.message", {
        title: recovered.meetingTitle,
        duration: formatTimecode(recovered.durationSec ?? 0),
      }),
      confirmLabel: t("recordings.upload.upload"),
      cancelLabel: t("recordings.recovery.later"),
    });
    if (isConfirmed) dispatch(localRecordingChanged({ id: recovered.id, ...QUEUED }));
  });

  const offeredId = isRestored ? recovered?.id : undefined;
  useEffect(() => {
    if (offeredId) void offerUpload();
  }, [offeredId]);
}
