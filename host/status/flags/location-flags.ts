import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import metresBetween from "haversine-distance";

import { isRecord } from "@/lib/engine/records";
import { fixOf, type StoredFix } from "@/lib/protocol/evidence";

import type { NamedInterview } from "../../fieldwork/interview-facts";
import { entryOf } from "../../maps";
import type { Detector, Flag } from "../field-status.types";
import { deviceClockOf, shiftBetween, type DeviceClock } from "./device-clock";

const HOUR_MS = 3_600_000;
const GROUND_KMH = 250;
const FLIGHT = { kmh: 900, extraHours: 1.5 };
/** A phone's position is often further off than the accuracy that it states. */
const SLACK_M = 1000;

type Visit = StoredFix & DeviceClock & { readonly id: string; readonly time: number };

export function mockedLocations({ location, answers }: NamedInterview): Flag[] {
  const places = [
    ...(["start", "end"] as const)
      .filter((side) => fixOf(location?.[side])?.mocked)
      .map((side) => `the ${side}`),
    ...answers
      .filter(({ value }) => isRecord(value) && "latitude" in value && value.mocked === true)
      .map(({ questionId }) => questionId),
  ];
  const why = `An app supplied a false position for ${places.join(" and ")}`;
  return places.length > 0 ? [{ code: "mocked_location", why }] : [];
}

function impossibleJourney(from: Visit, to: Visit): string | null {
  const metres = metresBetween(from, to);
  const km = (metres - 2 * (from.accuracyM + to.accuracyM) - SLACK_M) / 1000;
  const ms = Math.abs(to.time + shiftBetween(from, to) - from.time);
  const leastHours = Math.min(km / GROUND_KMH, km / FLIGHT.kmh + FLIGHT.extraHours);
  return ms < leastHours * HOUR_MS
    ? `${Math.round(metres / 1000)} km in ${formatDistanceStrict(0, ms)}`
    : null;
}

/** Flags two positions of one interviewer that neither a fast train nor a flight connects in time. */
export function createTravelDetector(): Detector {
  const byInterviewer = new Map<string, Visit[]>();
  return {
    add(interview) {
      const { id, interviewerId, location } = interview;
      for (const fix of [fixOf(location?.start), fixOf(location?.end)]) {
        if (!fix) continue;
        const visit = { id, time: Date.parse(fix.at), ...fix, ...deviceClockOf(interview) };
        entryOf(byInterviewer, interviewerId, () => []).push(visit);
      }
    },

    *flags() {
      for (const visits of byInterviewer.values()) {
        visits.sort((a, b) => a.time - a.clockErrorMs - (b.time - b.clockErrorMs));
        for (const [at, to] of visits.entries()) {
          const from = visits[at - 1];
          const journey = from && impossibleJourney(from, to);
          if (!journey) continue;
          const flag = (where: string) => ({
            code: "impossible_travel",
            why: `${journey} ${where}`,
          });
          if (from.id !== to.id) yield [from.id, flag(`to ${to.id}`)];
          yield [to.id, flag(from.id === to.id ? "from its start to its end" : `from ${from.id}`)];
        }
      }
    },
  };
}
