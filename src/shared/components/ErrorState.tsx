import { useTranslation } from "react-i18next";

import { useIsOnline } from "../../core/connectivity";
import { getErrorMessage, isOfflineError, isUnavailableError } from "../api/errors";
import { Banner } from "./Banner";
import { EmptyState } from "./EmptyState";

export function UnavailableState({ isCompact }: { isCompact?: boolean }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="file-x"
      title={t("common.unavailable.title")}
      description={t("common.unavailable.description")}
      isCompact={isCompact}
    />
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isCompact?: boolean;
}

/** Explains why a query has no data. A 403 or 404 offers no Retry. */
export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps) {
  const { t } = useTranslation();
  if (isUnavailableError(error)) return <UnavailableState isCompact={isCompact} />;

  const isOffline = isOfflineError(error);
  return (
    <EmptyState
      icon={isOffline ? "wifi-off" : "circle-alert"}
      tone={isOffline ? "neutral" : "error"}
      title={isOffline ? t("common.noConnection.title") : t("common.loadFailed")}
      description={isOffline ? t("common.noConnection.description") : getErrorMessage(error)}
      action={{
        label: t("common.retry"),
        icon: "refresh-cw",
        variant: "secondary",
        onPress: onRetry,
      }}
      isCompact={isCompact}
    />
  );
}

/** Reports a failed refresh above cached content. Offline, the screen's own banner does that. */
export function StaleDataBanner({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  if (!useIsOnline()) return null;
  return (
    <Banner
      message={t("common.refreshFailed")}
      action={{ label: t("common.retry"), onPress: onRetry }}
    />
  );
}
