import { countOf } from "@/utils/format";

import { describePlan } from "../assignments/describe-plan";
import {
  planAssignments,
  saveAssignments,
  type AssignmentPlan,
} from "../assignments/plan-assignments";
import { userNames } from "../fieldwork/stored-interviews";
import { HostError } from "../host-error";
import { print } from "../terminal/output";
import { withProgressBar } from "../terminal/progress";
import { askYesOrNo } from "../terminal/prompts";
import { openHost, type FirebaseOption } from "./open-host";

interface AssignOptions extends FirebaseOption {
  readonly sheet?: string;
  readonly dryRun?: boolean;
  readonly yes?: boolean;
}

/** The earlier sheet undoes a withdrawal, so a script needs --yes only for a sheet with no rows. */
async function isAgreed({ changes, unchanged }: AssignmentPlan): Promise<boolean> {
  const withdrawn = changes.filter(({ kind }) => kind === "withdraw").length;
  const leavesNone = withdrawn === changes.length && unchanged === 0;
  if (withdrawn === 0 || !(process.stdin.isTTY || leavesNone)) return true;
  return askYesOrNo(`Withdraw ${countOf(withdrawn, "assignment")}?`);
}

export async function assign(projectId: string, file: string, options: AssignOptions) {
  const host = await openHost(options);
  const plan = await planAssignments(host, { projectId, file, sheet: options.sheet });
  print(describePlan(plan, await userNames(host)));
  if (plan.changes.length === 0) return;
  if (options.dryRun) return print("This was a dry run, so nothing was changed.");
  if (!(options.yes ?? (await isAgreed(plan))))
    throw new HostError("Nothing was changed. Agree with --yes.");

  await withProgressBar((report) => saveAssignments(host, plan, report));
  print("Saved. Devices get the changes at their next update.");
}
