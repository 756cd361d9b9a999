import { clockErrorSec, type NamedInterview } from "../../fieldwork/interview-facts";

/** A smaller difference may be only the time that sending took. */
const SENDING_SEC = 40;

export interface DeviceClock {
  readonly deviceId: string;
  readonly clockErrorMs: number;
}

export function deviceClockOf(interview: NamedInterview): DeviceClock {
  const errorSec = clockErrorSec(interview);
  const clockErrorMs = Math.abs(errorSec) > SENDING_SEC ? errorSec * 1000 : 0;
  return { deviceId: interview.deviceId, clockErrorMs };
}

/** What to add to a time by the second clock to get the time by the first. */
export const shiftBetween = (first: DeviceClock, second: DeviceClock) =>
  first.deviceId === second.deviceId ? 0 : first.clockErrorMs - second.clockErrorMs;
