import type { MediaPlayer } from "@/lib/device/media-player.types";

interface Part {
  readonly player: MediaPlayer;
  /** As measured while recording, because a file that was cut short does not state its length. */
  readonly durationMs: number;
}

/** Plays the files of a recording one after the other, on one time line. */
export function joinPlayers(parts: readonly Part[]): MediaPlayer {
  let totalMs = 0;
  const starts = parts.map(({ durationMs }) => (totalMs += durationMs) - durationMs);
  let current = 0;
  let playing = false;
  const player = () => parts[current]?.player;

  function goTo(index: number, positionMs: number) {
    const before = player();
    current = index;
    player()?.seek(positionMs);
    if (player() === before) return;
    before?.pause();
    if (playing) player()?.play();
  }

  return {
    play() {
      player()?.play();
      playing = true;
    },
    pause() {
      playing = false;
      player()?.pause();
    },
    seek(positionMs) {
      const index = Math.max(
        0,
        starts.findLastIndex((start) => start <= positionMs),
      );
      goTo(index, positionMs - (starts[index] ?? 0));
    },
    positionMs: () =>
      Math.min(
        (starts[current] ?? 0) + (player()?.positionMs() ?? 0),
        starts[current + 1] ?? totalMs,
      ),
    watch(listener) {
      const loaded = new Set<number>();
      const stops = parts.map((part, index) =>
        part.player.watch({
          failed: listener.failed,
          loaded() {
            if (loaded.add(index).size === parts.length) listener.loaded(totalMs);
          },
          playing(isPlaying) {
            if (index === current) listener.playing(isPlaying);
          },
          ended() {
            if (index !== current) return;
            if (index === parts.length - 1) listener.ended();
            else goTo(index + 1, 0);
          },
        }),
      );
      return () => stops.forEach((stop) => stop());
    },
  };
}
