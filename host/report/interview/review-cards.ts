import type { NoLocationReason, Place } from "@/lib/protocol/evidence";

import { clockErrorSec, hasWrongClock } from "../../fieldwork/interview-facts";
import { MAX_REASON_LENGTH } from "../../review/review-draft";
import { correctedName, standingSteps, type ReviewStep } from "../../review/review-steps";
import { describeClockError } from "../../status/status-tables";
import { pageFile } from "../fieldwork/listed-interview";
import { linkedReason } from "../fieldwork/parts";
import { distance, inWords, moment } from "../fieldwork/words";
import { html } from "../page/html";
import { describePosition } from "./answers/capture";
import { remark } from "./answers/parts";
import { card, factList, type Fact } from "./cards";
import { reviewCommand, shellWord } from "./review-commands";
import { ROOT, type ShownInterview } from "./shown-interview";

const USUAL_REASON = "It did not pass the review";

const NO_POSITION: Record<NoLocationReason, string> = {
  denied: "Unknown: the permission was refused",
  switched_off: "Unknown: location was switched off",
  no_fix: "Unknown: the device found no position",
};

const ACTIONS: Record<ReviewStep["action"], string> = {
  accept: "Accepted",
  reject: "Rejected",
  correct: "Corrected",
  undo: "Undone",
  erase: "Erased",
};

export function flagCard({ listed: { flags }, fieldwork }: ShownInterview) {
  const reasons = flags.map(
    ({ code, why }) =>
      html`<p><b>${inWords(code)}.</b> ${linkedReason(why, fieldwork.byId, ROOT)}</p>`,
  );
  return reasons.length > 0 && card("flags", "Flags", reasons);
}

function describePlace(place: Place | undefined) {
  if (!place || "missing" in place) return place && NO_POSITION[place.missing];
  return describePosition(place) + (place.mocked ? ", made up by an app" : "");
}

export function detailCard({ interview, listed, fieldwork }: ShownInterview) {
  const { assignment, location, cells, endReason, outcome } = interview;
  const cellName = (id: string) =>
    fieldwork.project.quotas?.find((cell) => cell.id === id)?.label ?? id;
  const reason =
    endReason &&
    (outcome === "quota_full"
      ? cellName(endReason)
      : outcome === "screened_out"
        ? inWords(endReason)
        : endReason);
  const facts: Fact[] = [
    ["Why it ended", reason],
    ["Interviewer's note", interview.note],
    ["Assignment", assignment && `${assignment.label} (${assignment.id})`],
    ["Address", listed.assignment?.address],
    ...Object.entries(assignment?.fields ?? {}).map(([name, value]): Fact => [name, String(value)]),
    ["Began at", describePlace(location?.start)],
    [
      "Distance",
      listed.distanceM !== undefined && `${distance(listed.distanceM)} from its assignment`,
    ],
    ["Ended at", describePlace(location?.end)],
    ["Quota cells", cells.map(cellName).join(", ")],
    ["Questionnaire", `Version ${interview.projectVersion}, language ${interview.language}`],
    ["Device", `${interview.deviceId}, app ${interview.appVersion}`],
    ["Its clock", hasWrongClock(interview) && describeClockError(clockErrorSec(interview))],
    ["Id", interview.id],
  ];
  return card("details", "Details", factList(facts));
}

export function historyCard({ interview, steps }: ShownInterview) {
  const entry = (what: string, time: Date, ...details: (string | undefined)[]) =>
    html`<li>
      <b>${what}</b>
      <span class="muted">${moment(time, interview.utcOffsetMin)}</span
      >${details.map((detail) => detail && html`<p>${detail}</p>`)}
    </li>`;
  const entries = [
    entry("Began", interview.startedAt),
    entry("Ended", interview.completedAt),
    entry("Arrived", interview.receivedAt),
    ...steps.map((step) => {
      const { action, at, reviewer, reason, before, after, effects = [] } = step;
      const subject = correctedName(step) ?? (action === "undo" ? "Decision" : undefined);
      const change = subject && `${subject}: ${before || "none"} → ${after || "none"}`;
      return entry(
        `${ACTIONS[action]} by ${reviewer}`,
        new Date(at),
        change,
        ...effects,
        reason && `“${reason}”`,
      );
    }),
  ];
  return card("history", "History", [
    html`<ol class="history">
      ${entries}
    </ol>`,
    remark("In the interview's own time zone."),
  ]);
}

export function decisionCard({
  interview,
  fieldwork,
  firebase,
  steps,
  nextFlaggedId,
}: ShownInterview) {
  const target = { firebase, projectId: fieldwork.project.id, interviewId: interview.id };
  function command(action: string, name: string, reason?: string) {
    const { start, end } = reviewCommand(action, target);
    const field =
      reason &&
      html`<label
        >Reason, which the interviewer reads
        <input id="reason" maxlength="${MAX_REASON_LENGTH}" value="${reason}" autocomplete="off"
      /></label>`;
    const words = [
      start,
      reason && [" --reason ", html`<span id="quoted">${shellWord(reason)}</span>`],
      end,
    ];
    return html`<div class="command">
      <h3>${name}</h3>
      <button aria-live="polite" data-copies="${action}">Copy</button>${field}<code id="${action}"
        >${words}</code
      >
    </div>`;
  }
  return card("decide", "Decide", [
    remark("Run one in Fieldlark's folder. The next report shows the decision."),
    command("accept", "Accept"),
    command("reject", "Reject", USUAL_REASON),
    standingSteps(steps).length > 0 && command("undo", "Undo the last step"),
    nextFlaggedId !== undefined &&
      html`<a class="onward" href="${ROOT + pageFile(nextFlaggedId)}">Next flagged interview →</a>`,
  ]);
}
