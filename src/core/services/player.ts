import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

export interface PlayerStatus {
  state: "loading" | "playing" | "paused" | "ended" | "failed";
  positionSec: number;
}

export interface PlayerOptions {
  url: string;
  headers: Record<string, string>;
  startSec: number;
  rate: number;
  onStatus: (status: PlayerStatus) => void;
}

export interface Player {
  seekTo(positionSec: number): void;
  setRate(rate: number): void;
  play(): void;
  pause(): void;
  release(): void;
}

/** Streams `url` from `startSec`. It replaces the audio mode, which stops a recorder on iOS. */
export type StartPlayer = (options: PlayerOptions) => Promise<Player>;

const STATUS_INTERVAL_MS = 250;

export const startDevicePlayer: StartPlayer = async ({
  url,
  headers,
  startSec,
  rate,
  onStatus,
}) => {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "doNotMix" });
  const player = createAudioPlayer(
    { uri: url, headers },
    // Otherwise a pause deactivates the iOS audio session, even under a recorder that just started.
    { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true },
  );
  let phase: "loading" | "seeking" | "ready" | "released" = "loading";
  // Commands that arrive before the first seek has completed change what follows it.
  const requested = { positionSec: startSec, shouldPlay: true };

  const seekTo = (positionSec: number) => player.seekTo(positionSec, 0, 0);

  async function applyRequestedState() {
    phase = "seeking";
    const { positionSec } = requested;
    await seekTo(positionSec);
    if (phase !== "seeking") return;
    if (positionSec !== requested.positionSec) return applyRequestedState();
    phase = "ready";
    if (requested.shouldPlay) player.play();
  }

  player.setPlaybackRate(rate, "high");
  const subscription = player.addListener("playbackStatusUpdate", (status) => {
    const positionSec = phase === "ready" ? status.currentTime : requested.positionSec;
    if (status.error) return onStatus({ state: "failed", positionSec });
    if (phase === "loading" && status.isLoaded) void applyRequestedState();
    if (phase !== "ready") return;
    if (status.didJustFinish) return onStatus({ state: "ended", positionSec });
    if (status.isBuffering && requested.shouldPlay)
      return onStatus({ state: "loading", positionSec });
    onStatus({ state: status.playing ? "playing" : "paused", positionSec });
  });

  return {
    seekTo(positionSec) {
      requested.positionSec = positionSec;
      if (phase === "ready") void seekTo(positionSec);
    },
    setRate: (nextRate) => player.setPlaybackRate(nextRate, "high"),
    play() {
      requested.shouldPlay = true;
      if (phase === "ready") player.play();
    },
    pause() {
      requested.shouldPlay = false;
      player.pause();
    },
    release() {
      phase = "released";
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
    },
  };
};
