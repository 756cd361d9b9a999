import { lightFormat } from "date-fns/lightFormat";

import type { IconName, PillProps } from "@/components/ui";
import type { Tone } from "@/constants/palette.types";
import {
  assignmentStateLabels,
  assignmentsWording as wording,
} from "@/constants/wording/assignments";
import { formatDay, formatMoment } from "@/constants/wording/formats";
import { outcomeLabels, stateLabels } from "@/constants/wording/interviews";
import { rejectionWording } from "@/constants/wording/rejections";
import { visitsWording } from "@/constants/wording/visits";
import { own } from "@/lib/engine";
import { NO_CONSENT } from "@/lib/engine/interview/content";
import type { VisitOutcome } from "@/lib/engine/schema/assignments.schema";
import { translate } from "@/lib/engine/text/languages";
import type { AssignmentEvent } from "@/lib/protocol/assignment";
import { appointmentOf, type AssignmentState } from "@/lib/protocol/assignment-state";
import { isFinished, type AssignmentRow } from "@/lib/services/assignments/assignment-list";
import { appLocale } from "@/utils/app-language";

interface Look {
  readonly icon: IconName;
  readonly tone: Tone;
}

const STATE_LOOKS: Record<AssignmentState, Look> = {
  open: { icon: "location-outline", tone: "brand" },
  tried: { icon: "refresh", tone: "warning" },
  done: { icon: "checkmark-circle", tone: "success" },
  failed: { icon: "close-circle", tone: "danger" },
};
const PAUSED_LOOK: Look = { icon: "play", tone: "info" };
export const APPOINTMENT_LOOK: Look = { icon: "calendar", tone: "info" };

export function assignmentLook(row: AssignmentRow): Look {
  if (row.paused) return PAUSED_LOOK;
  return appointmentOf(row) === undefined ? STATE_LOOKS[row.state] : APPOINTMENT_LOOK;
}

export function formatDistance(metres: number): string {
  if (metres < 995) return wording.metres({ distance: Math.round(metres / 10) * 10 });
  return wording.kilometres({ distance: Number((metres / 1000).toFixed(metres < 10_000 ? 1 : 0)) });
}

export const outcomeLabel = ({ label }: VisitOutcome) =>
  translate(label, appLocale.get().language, "en");

export function eventName({ kind, outcome }: AssignmentEvent, outcomes: readonly VisitOutcome[]) {
  if (kind === "visit") {
    const defined = outcomes.find(({ code }) => code === outcome);
    return defined ? outcomeLabel(defined) : outcome;
  }
  if (outcome === "complete") return visitsWording.interviewed;
  return outcome === NO_CONSENT
    ? visitsWording.noConsent
    : (own(outcomeLabels, outcome) ?? outcome);
}

function duePill(due: string, now: number): PillProps {
  const today = lightFormat(now, "yyyy-MM-dd");
  const icon = "time-outline";
  if (due === today) return { icon, tone: "warning", label: wording.dueToday };
  const day = formatDay(due);
  return due < today
    ? { icon, tone: "danger", label: wording.overdue({ day }) }
    : { icon, label: wording.due({ day }) };
}

export interface PillContext {
  readonly now: number;
  readonly outcomes: readonly VisitOutcome[];
  readonly distanceM: number | undefined;
}

/** Where the assignment stands and why, then when it is due and how far away it is. */
export function assignmentPills(row: AssignmentRow, { now, outcomes, distanceM }: PillContext) {
  const { state, decidedBy, paused, assignment } = row;
  const appointment = appointmentOf(row);
  const pills: PillProps[] = [];
  if (paused) pills.push({ label: stateLabels.in_progress, tone: PAUSED_LOOK.tone });
  if (decidedBy && appointment !== undefined) {
    const label = `${eventName(decidedBy, outcomes)} · ${formatMoment(appointment, now)}`;
    pills.push({ label, tone: appointment < now ? "danger" : APPOINTMENT_LOOK.tone });
  } else {
    if (!paused || state === "done")
      pills.push({ label: assignmentStateLabels[state], tone: STATE_LOOKS[state].tone });
    if (decidedBy?.cancelled) pills.push({ label: rejectionWording.rejected, tone: "danger" });
    else if (decidedBy && state !== "done") pills.push({ label: eventName(decidedBy, outcomes) });
  }
  if (assignment.due && !isFinished(row)) pills.push(duePill(assignment.due, now));
  if (distanceM !== undefined)
    pills.push({ icon: "navigate-outline", label: formatDistance(distanceM) });
  return pills;
}
