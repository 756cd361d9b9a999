import type { AudioPlayer } from "expo-audio";
import type { VideoPlayer, VideoPlayerStatus } from "expo-video";

import type { MediaPlayer } from "./media-player.types";

/** A browser's own recording has no stated length. */
const toMs = (seconds: number) => (Number.isFinite(seconds) ? Math.round(seconds * 1000) : 0);

const transport = (player: AudioPlayer | VideoPlayer) => ({
  play: () => player.play(),
  pause: () => player.pause(),
  positionMs: () => toMs(player.currentTime),
});

export function expoAudioPlayer(player: AudioPlayer): MediaPlayer {
  return {
    ...transport(player),
    seek: (positionMs) => void player.seekTo(positionMs / 1000, 0, 0),
    watch(listener) {
      let atEnd = false;
      const subscription = player.addListener("playbackStatusUpdate", (status) => {
        if (status.error) return listener.failed();
        if (status.isLoaded) listener.loaded(toMs(status.duration));
        // Android's player reports "not playing" during a seek, and so does a browser's status at
        // the start.
        listener.playing((status.playing || player.playing) && !status.didJustFinish);
        // A browser repeats "just finished" for as long as it rests at the end.
        const ended = status.didJustFinish && !atEnd;
        atEnd = status.didJustFinish;
        if (ended) listener.ended();
      });
      if (player.isLoaded) listener.loaded(toMs(player.duration));
      return () => subscription.remove();
    },
  };
}

export function expoVideoPlayer(player: VideoPlayer): MediaPlayer {
  return {
    ...transport(player),
    // Assigning the time is frame-exact, which `seekBy` is not.
    seek: (positionMs) => void (player.currentTime = positionMs / 1000),
    watch(listener) {
      const onStatus = ({ status }: { status: VideoPlayerStatus }) => {
        if (status === "readyToPlay") listener.loaded(toMs(player.duration));
        if (status === "error") listener.failed();
      };
      const subscriptions = [
        player.addListener("statusChange", onStatus),
        player.addListener("playingChange", ({ isPlaying }) => listener.playing(isPlaying)),
        player.addListener("playToEnd", () => listener.ended()),
      ];
      onStatus(player);
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
