import type { PlaybackControls, PlaybackState } from "@/lib/services/recording/playback";

/** What the controls and the questions need of a player, be it of sound or of video. */
export interface Playback extends PlaybackState, PlaybackControls {}
