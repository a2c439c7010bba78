import { useTranslation } from "react-i18next";

import type { PageProps } from "../../../core/navigation/routes";
import { useIsOrganiser } from "../../../hooks/useCurrentMember";
import { useScreenMasking } from "../../../hooks/useScreenMasking";
import { useGetConnectedViewQuery } from "../../../shared/api/meetings";
import { Button, getVisibleData, QueryView, Screen } from "../../../shared/components";
import { ConnectedTree } from "../components/ConnectedTree";

export function ConnectedViewPage({ navigation, route }: PageProps<"ConnectedView">) {
  const { t } = useTranslation();
  const { meetingId } = route.params;
  const query = useGetConnectedViewQuery({ id: meetingId });
  const canAddRelated = useIsOrganiser() && !!getVisibleData(query);
  useScreenMasking();

  return (
    <Screen
      title={t("meetings.connected.title")}
      footer={
        canAddRelated && (
          <Button
            variant="secondary"
            icon="plus"
            label={t("meetings.addRelated")}
            onPress={() => navigation.navigate("MeetingEditor", { parentId: meetingId })}
          />
        )
      }
    >
      <QueryView query={query} isScrollable={false}>
        {(view) => <ConnectedTree view={view} openedId={meetingId} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
