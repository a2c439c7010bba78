import { type PropsWithChildren, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../core/services";
import type { IntegrityVerdict } from "../../../core/services/integrity";
import { EmptyState, Screen, ScrollContent } from "../../../shared/components";

/** Renders `children` only on a device that passes the integrity check. A failed check blocks. */
export function IntegrityGate({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { integrity } = useServices();
  const [verdict, setVerdict] = useState<IntegrityVerdict | "pending" | "failed">("pending");

  useEffect(() => {
    if (verdict === "pending")
      integrity.checkIntegrity().then(setVerdict, () => setVerdict("failed"));
  }, [integrity, verdict]);

  if (verdict === "pending") return null;
  if (verdict === "passed") return children;
  return (
    <Screen>
      <ScrollContent isPadded={false}>
        <EmptyState
          icon="shield-alert"
          tone="error"
          title={t("auth.integrity.title")}
          description={t(`auth.integrity.${verdict}`)}
          action={
            verdict === "failed"
              ? { label: t("common.retry"), onPress: () => setVerdict("pending") }
              : undefined
          }
        />
      </ScrollContent>
    </Screen>
  );
}
