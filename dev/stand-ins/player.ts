import type { PlayerStatus, StartPlayer } from "../../src/core/services/player";

/** An audio element cannot send a header, so the whole file is fetched first. */
export const startBrowserPlayer: StartPlayer = async ({
  url,
  headers,
  startSec,
  rate,
  onStatus,
}) => {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`GET ${url} answered ${response.status}.`);
  const audio = new Audio(URL.createObjectURL(await response.blob()));
  const report = (state: PlayerStatus["state"]) =>
    onStatus({ state, positionSec: audio.currentTime });
  // A pause rejects a pending play(), and `onerror` reports every other failure.
  const play = () => void audio.play().catch(() => {});

  audio.currentTime = startSec;
  audio.playbackRate = rate;
  audio.onplaying = audio.ontimeupdate = () => report(audio.paused ? "paused" : "playing");
  audio.onended = () => report("ended");
  audio.onerror = () => report("failed");
  play();

  return {
    seekTo: (positionSec) => void (audio.currentTime = positionSec),
    setRate: (nextRate) => void (audio.playbackRate = nextRate),
    play,
    pause: () => audio.pause(),
    release() {
      audio.onplaying = audio.ontimeupdate = audio.onended = audio.onerror = null;
      audio.pause();
      URL.revokeObjectURL(audio.src);
    },
  };
};
