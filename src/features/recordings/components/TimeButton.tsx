import { useTranslation } from "react-i18next";

import { Badge, Touchable } from "../../../shared/components";
import { formatTimecode } from "../../../shared/utils/dates";
import type { Playback } from "../model/Playback";

/** Plays the speech behind a summary item. */
export function TimeButton({ startSec, playback }: { startSec: number; playback: Playback }) {
  const { t } = useTranslation();
  const time = formatTimecode(startSec);
  return (
    <Touchable
      aria-label={t("recordings.player.playFrom", { time })}
      onPress={() => playback.playFrom(startSec)}
    >
      <Badge label={time} tone="accent" icon="play" />
    </Touchable>
  );
}
