import { formatDistanceStrict } from "date-fns/formatDistanceStrict";

import { entryOf } from "../../maps";
import type { Detector } from "../field-status.types";
import { shiftBetween, type DeviceClock, deviceClockOf } from "./device-clock";

const TOLERANCE_MS = 60_000;
/** This bounds the work when an interview was paused for weeks. */
const MOST_COMPARED = 50;

interface Span extends DeviceClock {
  readonly id: string;
  readonly start: number;
  readonly end: number;
  /** The time spent answering, without pauses. */
  readonly activeMs: number;
}

/** One interview may lie in a pause of another, so only the time that cannot fit counts. */
function overlapMs(first: Span, second: Span): number {
  const shift = shiftBetween(first, second);
  const both =
    Math.max(first.end, second.end + shift) - Math.min(first.start, second.start + shift);
  return first.activeMs + second.activeMs - both;
}

/** Flags interviews that one interviewer cannot have held in the time between their start and end. */
export function createOverlapDetector({ selfCompletion = false }): Detector {
  const byInterviewer = new Map<string, Span[]>();
  return {
    add(interview) {
      const { id, interviewerId, deviceId, startedAt, completedAt, durationMs } = interview;
      const [start, end] = [startedAt.getTime(), completedAt.getTime()];
      const activeMs = Math.min(durationMs, end - start);
      // One person can look after several tablets on which respondents answer by themselves.
      const worker = selfCompletion ? `${interviewerId} ${deviceId}` : interviewerId;
      const span = { id, start, end, activeMs, ...deviceClockOf(interview) };
      if (activeMs > 0) entryOf(byInterviewer, worker, () => []).push(span);
    },

    *flags() {
      for (const spans of byInterviewer.values()) {
        spans.sort((a, b) => a.start - a.clockErrorMs - (b.start - b.clockErrorMs));
        for (const [at, first] of spans.entries()) {
          const later = spans.slice(at + 1, at + 1 + MOST_COMPARED);
          for (const second of later.filter((span) => overlapMs(first, span) > TOLERANCE_MS)) {
            const time = formatDistanceStrict(0, overlapMs(first, second));
            const flagFor = ({ id }: Span) => ({
              code: "overlapping_times",
              why: `It ran for at least ${time} at the same time as ${id}`,
            });
            yield [first.id, flagFor(second)];
            yield [second.id, flagFor(first)];
          }
        }
      }
    },
  };
}
