/** A player may repeat any of these but `ended`. */
export interface PlayerListener {
  loaded(durationMs: number): void;
  playing(isPlaying: boolean): void;
  ended(): void;
  failed(): void;
}

/** A player of one sound or one video. */
export interface MediaPlayer {
  /** Also reports what has already happened. Returns a function that stops watching. */
  watch(listener: PlayerListener): () => void;
  play(): void;
  pause(): void;
  seek(positionMs: number): void;
  positionMs(): number;
}
