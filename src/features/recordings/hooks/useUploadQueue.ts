import { useEffect, useRef } from "react";

import { useIsOnline } from "../../../core/connectivity";
import { type RootState, useAppDispatch, useAppSelector } from "../../../store";
import { selectMember, selectSessionStatus } from "../../../store/sessionSlice";
import {
  connectionRestored,
  selectIsTransferring,
  selectUnsentRecordings,
} from "../../../store/uploadsSlice";
import { attemptUpload } from "../model/uploadThunks";

function selectNextUpload(state: RootState) {
  if (selectSessionStatus(state) !== "signedIn" || selectIsTransferring(state)) return undefined;
  return selectUnsentRecordings(state)
    .filter(({ status }) => status === "queued")
    .sort((first, second) => first.nextAttemptAtMs - second.nextAttemptAtMs)[0];
}

/** Uploads the signed-in member's queued recordings, one at a time, each when it is due. */
export function useUploadQueue(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const memberId = useAppSelector((state) =>
    selectSessionStatus(state) === "signedIn" ? selectMember(state)?.id : undefined,
  );
  const nextUpload = useAppSelector(selectNextUpload);
  const controllerRef = useRef<AbortController>(null);

  // A transfer must not continue under the next member's token.
  useEffect(() => () => controllerRef.current?.abort(), [memberId]);

  useEffect(() => {
    if (isOnline && memberId) dispatch(connectionRestored());
  }, [dispatch, isOnline, memberId]);

  useEffect(() => {
    if (!nextUpload) return;
    const timer = setTimeout(
      () => {
        controllerRef.current = new AbortController();
        void dispatch(attemptUpload(nextUpload, controllerRef.current.signal));
      },
      Math.max(0, nextUpload.nextAttemptAtMs - Date.now()),
    );
    return () => clearTimeout(timer);
  }, [dispatch, nextUpload]);
}
