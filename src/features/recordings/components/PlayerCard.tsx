import Slider from "@react-native-community/slider";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { radius, sizes, spacing, useTheme } from "../../../core/theme";
import { Badge, Card, Icon, Text, Touchable } from "../../../shared/components";
import { formatTimecode } from "../../../shared/utils/dates";
import { usePlaybackValue } from "../hooks/usePlayback";
import type { Playback } from "../model/Playback";
import { Waveform } from "./Waveform";

const RATES = [1, 1.25, 1.5, 2, 0.75];
const BAR_COUNT = 32;
const WAVEFORM_HEIGHT = 26;

function resamplePeaks(peaks: number[]): number[] {
  const step = peaks.length / BAR_COUNT;
  return Array.from({ length: BAR_COUNT }, (_, index) => {
    const bucket = peaks.slice(Math.floor(index * step), Math.ceil((index + 1) * step));
    return bucket.reduce((sum, peak) => sum + peak / bucket.length, 0);
  });
}

interface PlayerCardProps {
  playback: Playback;
  durationSec: number;
  peaks: number[];
  disabled: boolean;
}

export function PlayerCard({ playback, durationSec, peaks, disabled }: PlayerCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const state = usePlaybackValue(playback, (current) => current.state);
  const rate = usePlaybackValue(playback, (current) => current.rate);
  const playedSec = usePlaybackValue(playback, (current) =>
    Math.min(durationSec, Math.floor(current.positionSec)),
  );
  const [dragSec, setDragSec] = useState<number | null>(null);
  const levels = useMemo(() => resamplePeaks(peaks), [peaks]);
  const positionSec = dragSec ?? playedSec;
  const isPaused = state === "paused";

  function changePosition(seconds: number) {
    if (dragSec !== null) setDragSec(seconds);
    // A screen reader changes the value without a drag; an echo of `value` is no change.
    else if (seconds !== playedSec) playback.seekTo(seconds);
  }

  return (
    <Card variant="filled" style={styles.card}>
      <Touchable
        aria-label={t(isPaused ? "recordings.player.play" : "recordings.player.pause")}
        disabled={disabled}
        onPress={() => (isPaused ? playback.play() : playback.pause())}
        style={[styles.playButton, { backgroundColor: disabled ? colors.border : colors.primary }]}
      >
        {state === "loading" ? (
          <ActivityIndicator aria-label={t("common.loading")} color={colors.onPrimary} />
        ) : (
          <Icon name={isPaused ? "play" : "pause"} size={20} color="onPrimary" />
        )}
      </Touchable>
      <View style={styles.track}>
        <Waveform
          levels={levels}
          activeCount={Math.ceil((positionSec / Math.max(1, durationSec)) * BAR_COUNT)}
          color="accent"
          height={WAVEFORM_HEIGHT}
        />
        <View style={styles.times}>
          {[positionSec, durationSec].map((seconds, index) => (
            <Text key={index} variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
              {formatTimecode(seconds)}
            </Text>
          ))}
        </View>
        {/* The waveform is the picture of this invisible slider. */}
        <Slider
          // The native slider ignores the `aria-` props, which only the browser preview reads.
          accessibilityLabel={t("recordings.player.position")}
          accessibilityValue={{ text: formatTimecode(positionSec) }}
          aria-valuemin={0}
          aria-valuemax={durationSec}
          aria-valuenow={positionSec}
          aria-valuetext={formatTimecode(positionSec)}
          tapToSeek
          disabled={disabled}
          maximumValue={durationSec}
          value={playedSec}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor="transparent"
          onSlidingStart={setDragSec}
          onValueChange={changePosition}
          onSlidingComplete={(seconds) => {
            playback.seekTo(seconds);
            setDragSec(null);
          }}
          style={styles.slider}
        />
      </View>
      <Touchable
        aria-label={t("recordings.player.rateLabel", { rate })}
        onPress={() => playback.setRate(RATES[RATES.indexOf(rate) + 1] ?? 1)}
      >
        <Badge label={t("recordings.player.rate", { rate })} style={styles.rate} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingRight: spacing.sm,
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.xs,
  },
  playButton: { width: sizes.control, alignItems: "center", borderRadius: radius.pill },
  track: { flex: 1, gap: spacing.xs },
  times: { flexDirection: "row", justifyContent: "space-between" },
  slider: { position: "absolute", top: 0, left: 0, width: "100%", height: "100%" },
  rate: { alignSelf: "center" },
});
