import { useTranslation } from "react-i18next";

import type { MinutesDetail } from "../../../shared/api/generated";
import { Text } from "../../../shared/components";
import { formatDateTime } from "../../../shared/utils/dates";

export function MinutesByline({ minutes }: { minutes: MinutesDetail }) {
  const { t } = useTranslation();
  const { updatedAt, updatedBy } = minutes;
  if (!updatedAt || !updatedBy) return null;
  return (
    <Text variant="caption" color="textMuted">
      {t("minutes.editedBy", { name: updatedBy.name, time: formatDateTime(updatedAt) })}
    </Text>
  );
}
