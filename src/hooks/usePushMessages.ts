import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../core/services";
import { baseApi } from "../shared/api/baseApi";
import { getAffectedTags } from "../shared/api/tags";
import { showToast } from "../shared/components";
import { useAppDispatch } from "../store";
import { useCurrentMember } from "./useCurrentMember";

/** Registers the device with the push channel; each message shows a toast and refreshes the feed. */
export function usePushMessages(): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { notifier } = useServices();
  const memberId = useCurrentMember().id;

  useEffect(() => {
    void notifier.register(memberId);
  }, [memberId, notifier]);

  useEffect(
    () =>
      notifier.onMessage(({ title }) => {
        showToast(t("notifications.received", { title }), "accent");
        dispatch(baseApi.util.invalidateTags(getAffectedTags({ type: "notification" })));
      }),
    [dispatch, notifier, t],
  );
}
