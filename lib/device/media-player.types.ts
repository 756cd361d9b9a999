/** A player may repeat any of these but `ended`. */
export interface PlayerListener {
  loaded(durationMs: number): void;
  playing(isPlaying: boolean): void;
  ended(): void;
  failed(): void;
}

/** A player of one sound or one video. */
export interface MediaPlayer {
  /** Also tells what has happened already. Returns the way to stop watching. */
  watch(listener: PlayerListener): () => void;
  play(): void;
  pause(): void;
  seek(positionMs: number): void;
  positionMs(): number;
}
