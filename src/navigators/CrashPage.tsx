import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../shared/components";

/** Replaces the navigators after a render error. Retrying mounts them again. */
export function CrashPage({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="circle-alert"
      tone="error"
      title={t("navigation.crash.title")}
      description={t("navigation.crash.message")}
      action={{ label: t("navigation.retry"), onPress: () => resetErrorBoundary() }}
    />
  );
}
