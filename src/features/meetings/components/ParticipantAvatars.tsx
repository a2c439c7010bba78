import type { MeetingListItem } from "../../../shared/api/generated";
import { AvatarGroup } from "../../../shared/components";

interface ParticipantAvatarsProps {
  meeting: MeetingListItem;
  maxTileCount?: number;
}

export function ParticipantAvatars({ meeting, maxTileCount }: ParticipantAvatarsProps) {
  return (
    <AvatarGroup
      names={meeting.participantPreview.map((member) => member.name)}
      totalCount={meeting.participantCount}
      maxTileCount={maxTileCount}
    />
  );
}
