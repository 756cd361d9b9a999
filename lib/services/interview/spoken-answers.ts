import pLimit from "p-limit";

import type { InterviewRun, QuestionView } from "@/lib/engine";
import { recordedMs } from "@/lib/engine/question-types/capture/audio-record";
import { pathText } from "@/lib/engine/round-path";

import { NO_TAKE, takeNoteOf, type TakeNote } from "../recording/take-note";
import {
  NoRoomError,
  SHORTEST_TAKE_MS,
  type Take,
  type TakePlan,
} from "../recording/voice-recorder";
import { storedWaveform } from "../recording/waveform";
import type { AutosavedRun } from "./autosave-run";
import type { InterviewStore } from "./live-interview.types";

/** Mono speech, about 0.44 MB a minute. */
export const SPEECH_QUALITY = { sampleRate: 44_100, bitRate: 56_000 };
/** Left free beyond the take itself, so that the interview can still be saved. */
const SPARE_BYTES = 5_000_000;
/** An interrupted retake that is shorter than this is dropped without a question. */
const SHORTEST_RETAKE_MS = 2000;

type SpokenQuestion = QuestionView<"audio_record">;
export type SpokenAnswer = ReturnType<ReturnType<typeof createSpokenAnswers>>;

function timeLeftMs({ params, value }: SpokenQuestion, retake: boolean): number {
  return Math.floor(params.maxSec * 1000) - (retake ? 0 : recordedMs(value ?? []));
}

/**
 * Turns takes into answers. A take is noted before the microphone opens, so one that a kill cut
 * short, or whose question was hidden meanwhile, is found when the question is next shown.
 */
export function createSpokenAnswers(
  run: InterviewRun,
  autosaved: AutosavedRun,
  store: InterviewStore,
) {
  const { recordings } = store;
  const inTurn = pLimit(1);
  let beingRecorded = "";

  return (key: string) => {
    const shown = () => autosaved.question(key) as SpokenQuestion | undefined;

    function note(news: Partial<TakeNote>) {
      run.setProgress(key, news);
      autosaved.changed();
    }

    async function drop(id: string, lost: boolean) {
      note({ ...NO_TAKE, lost });
      await recordings.remove(id);
    }

    /** Stores the noted take as the answer, or as a retake that waits for a decision. */
    async function settle(question: SpokenQuestion, take: Take, chosen = false) {
      const { take: id, retake } = takeNoteOf(question.progress);
      const { waveform, ending } = take;
      const durationMs = Math.min(take.durationMs, timeLeftMs(question, retake));
      const waits = retake && ending === "interrupted" && !chosen;
      if (durationMs < (waits ? SHORTEST_RETAKE_MS : SHORTEST_TAKE_MS)) return drop(id, !waits);

      const facts = { questionId: question.id, round: pathText(question.round), waveform };
      const file = await recordings.describe(id, facts).catch(() => null);
      if (!file) return drop(id, true);
      const opened = await store.open([file]);
      const newest = shown();
      if (!newest) return;

      if (!waits) {
        const earlierParts = retake ? [] : (newest.value ?? []);
        if (!run.answer(key, [...earlierParts, { mediaId: id, durationMs }])) return;
        if (newest.missing) run.setMissing(key, newest.missing);
      }
      run.setProgress(
        key,
        waits ? { takeOpen: false, retakeMs: durationMs } : { ...NO_TAKE, ending },
      );
      autosaved.addFile(file, opened);
      await autosaved.saved();
    }

    const settleFromFile = (chosen: boolean) =>
      inTurn(async () => {
        const question = shown();
        const { take: id, takeOpen } = takeNoteOf(question?.progress ?? {});
        if (!id && takeOpen) note({ ...NO_TAKE, lost: true });
        if (!question || !id || id === beingRecorded) return;
        if (!chosen && id in autosaved.state.get().media) return;
        const durationMs = await recordings.lengthMs(id);
        const waveform = storedWaveform(await recordings.readLevels(id));
        await settle(question, { durationMs, waveform, ending: "interrupted" }, chosen);
      });

    function plan(question: SpokenQuestion, retake: boolean): TakePlan {
      const id = recordings.newId();
      const limitMs = timeLeftMs(question, retake);
      const takeBytes = (limitMs / 1000) * (SPEECH_QUALITY.bitRate / 8);
      return {
        limitMs,
        lengthMs: () => recordings.lengthMs(id),
        noteLevels: (levels) => recordings.appendLevels(id, levels),
        async open() {
          if (!(await recordings.hasRoom(takeBytes + SPARE_BYTES))) throw new NoRoomError();
          beingRecorded = id;
          note({ ...NO_TAKE, take: id, takeOpen: true, retake });
          try {
            if (!(await autosaved.saved())) throw new NoRoomError();
            return await recordings.open(id, SPEECH_QUALITY);
          } catch (error) {
            beingRecorded = "";
            await drop(id, false);
            throw error;
          }
        },
        keep: (take) =>
          inTurn(async () => {
            beingRecorded = "";
            const question = shown();
            if (question) await (take ? settle(question, take) : drop(id, false));
          }),
      };
    }

    return {
      plan,
      /** Takes up a noted take that is not being recorded. Call it whenever the question appears. */
      recover: () => settleFromFile(false),
      hasWaitingRetake: () => takeNoteOf(shown()?.progress ?? {}).retakeMs > 0,
      /** These two decide on an interrupted retake. */
      acceptRetake: () => settleFromFile(true),
      discardRetake: () => inTurn(() => drop(takeNoteOf(shown()?.progress ?? {}).take, false)),
    };
  };
}
