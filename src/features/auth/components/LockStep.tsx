import { useTranslation } from "react-i18next";

import { getErrorBody, getErrorStatus } from "../../../shared/api/errors";
import { Button, Text } from "../../../shared/components";
import { formatTimecode, parseDateTime } from "../../../shared/utils/dates";
import { useNow } from "../../../shared/utils/useNow";
import { useHardwareBack } from "../hooks/useHardwareBack";
import { EntryScreen } from "./EntryScreen";

const LOCK_DURATION_SECONDS = 15 * 60;

/** Returns the end of the lock if `error` says that the account is locked. */
export function getLockEnd(error: unknown): string | undefined {
  return (getErrorStatus(error) === 423 && getErrorBody(error).retryAt) || undefined;
}

interface LockStepProps {
  lockEnd: string;
  onBack: () => void;
}

export function LockStep({ lockEnd, onBack }: LockStepProps) {
  const { t } = useTranslation();
  const now = useNow("second");
  useHardwareBack(onBack);
  // `now` is up to a second old, which would show 15:01.
  const remainingSeconds = Math.min(
    Math.ceil(parseDateTime(lockEnd).diff(now).as("seconds")),
    LOCK_DURATION_SECONDS,
  );

  if (remainingSeconds <= 0) {
    return (
      <EntryScreen
        icon="lock-open"
        title={t("auth.lock.endedTitle")}
        description={t("auth.lock.endedDescription")}
      >
        <Button label={t("common.retry")} onPress={onBack} />
      </EntryScreen>
    );
  }
  const time = formatTimecode(remainingSeconds);
  return (
    <EntryScreen icon="lock" title={t("auth.lock.title")} description={t("auth.lock.description")}>
      <Text
        role="timer"
        aria-label={t("auth.lock.remainingTime", { time })}
        variant="display"
        align="center"
        maxFontSizeMultiplier={1.4}
      >
        {time}
      </Text>
      <Button variant="secondary" label={t("common.back")} onPress={onBack} />
    </EntryScreen>
  );
}
