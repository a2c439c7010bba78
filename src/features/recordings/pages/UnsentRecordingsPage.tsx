import { useTranslation } from "react-i18next";

import { useScreenMasking } from "../../../hooks/useScreenMasking";
import { EmptyState, Screen, ScrollContent } from "../../../shared/components";
import { useAppSelector } from "../../../store";
import { selectUnsentRecordings } from "../../../store/uploadsSlice";
import { LocalRecordingCard } from "../components/LocalRecordingCard";

/** Every recording that is only on this phone, including those whose meeting was deleted. */
export function UnsentRecordingsPage() {
  const { t } = useTranslation();
  const recordings = useAppSelector(selectUnsentRecordings);
  useScreenMasking();

  return (
    <Screen title={t("recordings.unsent.title")}>
      <ScrollContent>
        {recordings.map((recording) => (
          <LocalRecordingCard key={recording.id} recording={recording} showsMeeting />
        ))}
        {recordings.length === 0 && (
          <EmptyState
            icon="cloud-upload"
            title={t("recordings.unsent.empty")}
            description={t("recordings.unsent.emptyHint")}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
