import type { Player, PlayerStatus, StartPlayer } from "../../../core/services/player";

export interface PlaybackState {
  state: "paused" | "loading" | "playing";
  positionSec: number;
  rate: number;
}

interface PlaybackOptions {
  url: string;
  startPlayer: StartPlayer;
  getAccessToken: () => Promise<string>;
  /** Returns false to refuse playback. */
  canPlay: () => boolean;
  onError: (error: unknown) => void;
}

/**
 * The playback of one recording, as a store outside React, so that each component subscribes to
 * the one value that it shows. The audio loads on the first `play`.
 */
export class Playback {
  private state: PlaybackState = { state: "paused", positionSec: 0, rate: 1 };
  private readonly listeners = new Set<() => void>();
  private player: Player | null = null;
  private playerToken: string | null = null;
  /** Increases with each load and release, which makes earlier loads obsolete. */
  private generation = 0;

  constructor(private readonly options: PlaybackOptions) {}

  getState = (): PlaybackState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  play = async (): Promise<void> => {
    if (!this.options.canPlay()) return;
    if (this.state.state === "paused")
      this.updateState({ state: this.player ? "playing" : "loading" });
    this.player?.play();
    await this.authorisePlayer();
  };

  playFrom = (positionSec: number): void => {
    this.seekTo(positionSec);
    void this.play();
  };

  pause = (): void => {
    this.player?.pause();
    this.updateState({ state: "paused" });
  };

  seekTo = (positionSec: number): void => {
    this.player?.seekTo(positionSec);
    this.updateState({ positionSec });
  };

  setRate = (rate: number): void => {
    this.player?.setRate(rate);
    this.updateState({ rate });
  };

  /** Frees the player and keeps the position. */
  release = (): void => {
    this.releasePlayer();
    this.updateState({ state: "paused" });
  };

  /** Starts a player unless one has the current token: its range requests repeat the header. */
  authorisePlayer = async (): Promise<void> => {
    try {
      const accessToken = await this.options.getAccessToken();
      if (this.state.state === "paused" || accessToken === this.playerToken) return;
      await this.loadPlayer(accessToken);
    } catch (error) {
      this.reportFailure(error);
    }
  };

  private async loadPlayer(accessToken: string): Promise<void> {
    this.releasePlayer();
    this.playerToken = accessToken;
    const { generation } = this;
    const { positionSec, rate } = this.state;
    const player = await this.options.startPlayer({
      url: this.options.url,
      headers: { Authorization: `Bearer ${accessToken}` },
      startSec: positionSec,
      rate,
      onStatus: (status) => generation === this.generation && this.applyStatus(status),
    });
    if (generation !== this.generation) return player.release();

    // The user may have acted during the load.
    this.player = player;
    if (this.state.positionSec !== positionSec) player.seekTo(this.state.positionSec);
    if (this.state.rate !== rate) player.setRate(this.state.rate);
    if (this.state.state === "paused") player.pause();
  }

  private applyStatus({ state, positionSec }: PlayerStatus): void {
    if (state === "failed")
      return this.reportFailure(new Error(`Playing ${this.options.url} failed.`));
    if (state !== "ended") return this.updateState({ state, positionSec });
    this.pause();
    this.seekTo(0);
  }

  private reportFailure(error: unknown): void {
    this.release();
    this.options.onError(error);
  }

  private releasePlayer(): void {
    this.generation++;
    this.player?.release();
    this.player = null;
    this.playerToken = null;
  }

  private updateState(changes: Partial<PlaybackState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach((listener) => listener());
  }
}
