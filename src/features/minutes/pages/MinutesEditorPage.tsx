import { useTranslation } from "react-i18next";

import type { PageProps } from "../../../core/navigation/routes";
import { useScreenMasking } from "../../../hooks/useScreenMasking";
import { useGetMinutesQuery } from "../../../shared/api/minutes";
import { EmptyState, getVisibleData, QueryView, Screen } from "../../../shared/components";
import { MinutesEditor } from "../components/MinutesEditor";
import { useMinutesDraft } from "../hooks/useMinutesDraft";

export function MinutesEditorPage({ route }: PageProps<"MinutesEditor">) {
  const { t } = useTranslation();
  const { meetingId } = route.params;
  const query = useGetMinutesQuery({ id: meetingId });
  const minutes = getVisibleData(query);
  const { draft } = useMinutesDraft(meetingId);
  useScreenMasking();

  // A draft always opens, so that its author can still read and copy it.
  if (draft || minutes?.canEdit) {
    return (
      <MinutesEditor
        key={meetingId}
        meetingId={meetingId}
        minutes={minutes}
        loadError={query.error}
      />
    );
  }
  return (
    <Screen title={t("minutes.title")}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="lock"
            title={t("minutes.readOnly.title")}
            description={t("minutes.readOnly.description")}
          />
        )}
      </QueryView>
    </Screen>
  );
}
