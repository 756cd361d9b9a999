import { useRef } from "react";

import type { Playback } from "@/components/media/playback.types";
import {
  usePauseWhen,
  usePlaybackEnd,
  usePlaybackFailure,
  useResumeAt,
} from "@/components/media/use-playback-events";
import { useBeforeLeaving } from "@/contexts/page-controls-context";
import { useInterval } from "@/hooks/use-interval";

import type { StimulusProps } from "./playable";

const SAVE_EVERY_MS = 1000;
/** Reaching the end by skipping ahead is not finishing. */
const FINISHED_SHARE = 0.95;
const UNPLAYED = { playedMs: 0, plays: 0, finished: false };

/**
 * The same playback, with its plays and its time kept as the answer. A play that was left half way
 * goes on where it was, so Back or a relaunch neither uses one up nor gives one away.
 */
export function useCountedPlayback(
  source: Playback,
  { question, actions, onFail }: StimulusProps<"media_play">,
) {
  const { maxPlays = Infinity, mustFinish } = question.params;
  const { plays, finished } = question.value ?? UNPLAYED;
  const underWay = question.progress.underWay === true;
  const leftAtMs = Number(question.progress.positionMs ?? 0);
  const countedToMs = useRef(leftAtMs);

  function moveTo(positionMs: number) {
    countedToMs.current = positionMs;
    actions.setProgress({ positionMs });
  }

  function countTo(positionMs: number) {
    const heardMs = positionMs - countedToMs.current;
    if (!underWay || question.missing || heardMs <= 0) return;
    actions.update((value) => value && { ...value, playedMs: value.playedMs + heardMs });
    moveTo(positionMs);
  }

  async function play() {
    if (!underWay) {
      if (plays >= maxPlays) return;
      actions.update((value) => ({ ...(value ?? UNPLAYED), plays: plays + 1 }));
      actions.setProgress({ underWay: true });
    }
    if (question.missing) actions.setMissing(null);
    if (await actions.saved()) source.play();
  }

  useResumeAt(source, leftAtMs);
  usePauseWhen(source, question.missing !== null);
  usePlaybackFailure(source, () => !finished && onFail());
  useInterval(() => countTo(source.positionMs()), underWay ? SAVE_EVERY_MS : null);
  useBeforeLeaving(() => countTo(source.positionMs()));
  usePlaybackEnd(source, () => {
    const endMs = Math.max(source.durationMs, source.positionMs());
    countTo(endMs);
    actions.update(
      (value) => value && { ...value, finished: value.playedMs >= endMs * FINISHED_SHARE },
    );
    actions.setProgress({ underWay: false });
    moveTo(0);
    source.seek(0);
  });

  const playback: Playback = {
    ...source,
    play: () => void play(),
    seek(positionMs) {
      countTo(source.positionMs());
      moveTo(positionMs);
      source.seek(positionMs);
    },
  };
  return {
    playback,
    usedUp: !underWay && plays >= maxPlays,
    seekable: maxPlays === Infinity && (finished || !mustFinish),
  };
}
