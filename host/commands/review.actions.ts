import { userInfo } from "node:os";
import pMap from "p-map";

import { paths } from "@/lib/protocol/paths";
import { countOf } from "@/utils/format";

import { requireProjectDocument } from "../fieldwork/published-projects";
import { HostError } from "../host-error";
import { eraseInterviews } from "../review/erase-interviews";
import { createInterviewFinder } from "../review/find-interview";
import { planReviews, type NamedRequest } from "../review/plan-reviews";
import { checkedReason, type ReviewRequest } from "../review/review-draft";
import { readReviewSheet } from "../review/review-sheet";
import { correctedName, type ReviewStep } from "../review/review-steps";
import { saveReviews } from "../review/save-reviews";
import { note, oneLine, print } from "../terminal/output";
import { withProgressBar } from "../terminal/progress";
import { askYesOrNo } from "../terminal/prompts";
import { openHost, type FirebaseOption } from "./open-host";

interface ReviewOptions extends FirebaseOption {
  readonly reviewer?: string;
  readonly yes?: boolean;
}
type ReasonOptions = ReviewOptions & { readonly reason: string };

async function openProject(projectId: string, options: ReviewOptions) {
  const host = await openHost(options);
  await requireProjectDocument(host, projectId);
  return { host, reviewer: options.reviewer?.trim() || userInfo().username };
}

function describeStep(step: ReviewStep): string {
  const { action, question, before, after } = step;
  if (question)
    return `${correctedName(step)} is now ${after || "not asked"}, and was ${before || "not asked"}`;
  return action === "undo" ? `no longer ${before}${after && `, but ${after}`}` : after;
}

/** Checks every request, asks about side effects, and only then saves. */
async function carryOut(
  projectId: string,
  requests: readonly NamedRequest[],
  options: ReviewOptions & { throwIfRefused(): void },
) {
  const { host, reviewer } = await openProject(projectId, options);
  const plans = await planReviews(host, { projectId, reviewer }, requests);
  options.throwIfRefused();

  const concerns = plans.flatMap(({ interviewId, concerns }) =>
    concerns.map((concern) => oneLine(`${interviewId}: ${concern}`)),
  );
  concerns.forEach((concern) => note(concern));
  if (concerns.length > 0 && !(options.yes ?? (await askYesOrNo("Go on?"))))
    throw new HostError("Nothing was changed. Agree with --yes.");

  const changed = plans.filter(({ added }) => added.length > 0);
  await withProgressBar((report) => saveReviews(host, projectId, changed, report));
  for (const { interviewId, added } of changed)
    for (const step of added) print(oneLine(`${interviewId}: ${describeStep(step)}`));
  if (changed.length < plans.length)
    print(`Nothing to change in ${countOf(plans.length - changed.length, "interview")}.`);
}

function carryOutOn(
  projectId: string,
  names: readonly string[],
  request: ReviewRequest,
  options: ReviewOptions,
) {
  const causes = new Set<string>();
  const refuse = (cause: string) => causes.add(oneLine(cause));
  return carryOut(
    projectId,
    names.map((interview) => ({ ...request, interview, refuse })),
    {
      ...options,
      throwIfRefused() {
        if (causes.size > 0) throw new HostError([...causes, "Nothing was changed."].join("\n"));
      },
    },
  );
}

export function decide(
  action: "accept" | "reject" | "undo",
  projectId: string,
  names: readonly string[],
  options: ReasonOptions,
) {
  return carryOutOn(projectId, [...new Set(names)], { ...options, action }, options);
}

export function correct(
  projectId: string,
  { interview, ...answer }: Record<"interview" | "question" | "typed", string>,
  options: ReasonOptions,
) {
  const request = { action: "correct", ...answer, reason: options.reason } as const;
  return carryOutOn(projectId, [interview], request, options);
}

export async function review(projectId: string, file: string, options: ReviewOptions) {
  const { table, requests } = await readReviewSheet(file);
  const throwIfRefused = () => table.throwIfProblems();
  if (requests.length > 0) return carryOut(projectId, requests, { ...options, throwIfRefused });
  throwIfRefused();
  throw new HostError(`${table.source}: no row has a "decision", or a "question" and a "value"`);
}

export async function erase(projectId: string, names: readonly string[], options: ReasonOptions) {
  const reason = checkedReason({ action: "erase", reason: options.reason });
  const { host, reviewer } = await openProject(projectId, options);
  const find = createInterviewFinder(host, projectId);
  const ids = [...new Set(await pMap(names, (name) => find(name), { concurrency: 8 }))];
  const what = countOf(ids.length, "interview");

  if (!options.yes) {
    const places = ids.map((id) => host.db.doc(paths.interview(projectId, id)));
    for (const doc of await host.db.getAll(...places, { fieldMask: ["label"] }))
      note(oneLine(`  ${doc.id} ${String(doc.get("label") ?? "")}`));
    if (!(await askYesOrNo(`Erase ${what} for good?`)))
      throw new HostError("Nothing was erased. It cannot be undone, so agree with --yes.");
  }
  await eraseInterviews(host, { projectId, reviewer, reason }, ids);
  print(`Erased ${what}. Devices remove their copies at their next sync.`);
  print("Export again, and make your reports again, to remove the data from their folders.");
}
