import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";

import { Banner } from "../../../shared/components";
import { useAppSelector } from "../../../store";
import { selectMinutesDrafts } from "../../../store/minutesDraftsSlice";

interface UnsavedMinutesBannersProps {
  meetingId?: string;
  style?: StyleProp<ViewStyle>;
}

/**
 * Links to the member's draft for `meetingId` or, without it, to each of their drafts. The latter
 * is the only way to the draft of a deleted meeting.
 */
export function UnsavedMinutesBanners({ meetingId, style }: UnsavedMinutesBannersProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const drafts = useAppSelector(selectMinutesDrafts);
  if (!useIsFocused()) return null;

  return drafts
    .filter((draft) => !meetingId || draft.meetingId === meetingId)
    .map((draft) => (
      <Banner
        key={draft.meetingId}
        style={style}
        isRounded
        icon="smartphone"
        message={
          meetingId || !draft.meetingTitle
            ? t("minutes.draft.notice")
            : t("minutes.draft.namedNotice", { title: draft.meetingTitle })
        }
        action={{
          label: t("minutes.draft.open"),
          onPress: () => navigation.navigate("MinutesEditor", { meetingId: draft.meetingId }),
        }}
      />
    ));
}
