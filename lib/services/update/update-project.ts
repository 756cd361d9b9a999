import { toFailure } from "@/lib/api/failure";
import type { ProjectCard, ProjectProblem } from "@/lib/db/project.types";
import type { UpdateTimes } from "@/lib/db/update-times.repository";
import type { createWaitingQuestionnaireRepository } from "@/lib/db/waiting-questionnaire.repository";
import type { ChangedProject, ProjectNote } from "@/lib/protocol/project-list";

import type { ProjectService } from "../project.service";
import { addedNotes, changedCard, isClosed, outcomeOf } from "./card-changes";
import type { Fetched } from "./fetch-questionnaire";
import { factsOfProject, type CardFacts } from "./project-terms";
import { storeVersion, type Stored, type VersionContext } from "./store-version";
import { isConnectionProblem, projectSyncedAt } from "./sync-times";
import type { ProjectOutcome } from "./update.types";

export interface ListedProject {
  /** An empty card if the project is new to the device. */
  readonly card: ProjectCard;
  /** Left out if the server's document is the one that the device has. */
  readonly changed?: ChangedProject & { readonly facts: CardFacts };
  readonly notes: readonly ProjectNote[];
}

interface ProjectContext extends VersionContext {
  readonly projects: ProjectService;
  readonly waiting: ReturnType<typeof createWaitingQuestionnaireRepository>;
  readonly appVersion: string;
  readonly times: UpdateTimes;
  fetchQuestionnaire(id: string): Promise<Fetched>;
}

interface Result {
  readonly stored?: Stored;
  readonly facts?: CardFacts;
  /** The device already runs this questionnaire, whatever became of its files. */
  readonly isHeld?: boolean;
  /** The revision that need not be fetched again. */
  readonly revision?: string;
}

function notSaved(error: unknown): { problem: ProjectProblem } {
  if (toFailure(error).kind !== "device") throw error;
  return { problem: { kind: "not-saved" } };
}

async function download(
  card: ProjectCard,
  listed: string,
  context: ProjectContext,
): Promise<Result> {
  const { id } = card;
  const { waiting } = context;
  const kept = await waiting.read({ id, revision: listed });
  const fetched = kept
    ? { revision: listed, questionnaire: kept }
    : await context.fetchQuestionnaire(id);
  if ("problem" in fetched) return { stored: fetched, revision: fetched.revision };

  const { questionnaire, revision } = fetched;
  const facts = factsOfProject(questionnaire.project);
  let isWhole = false;
  try {
    const stored = await storeVersion(questionnaire, card.snapshot, context).catch(notSaved);
    isWhole = "snapshot" in stored;
    const isHeld = questionnaire.contentHash === card.snapshot?.contentHash;
    return { stored, facts, isHeld, ...(isWhole && { revision }) };
  } finally {
    // Without this copy, the next update only has to download the questionnaire again.
    if (!isWhole && !kept) await waiting.save({ id, revision }, questionnaire).catch(() => null);
    if (isWhole && kept) await waiting.remove({ id, revision });
  }
}

/** The document is unchanged, but a file at a web address may have been replaced. */
async function checkUnchanged(card: ProjectCard, context: ProjectContext): Promise<Result> {
  const { problem, snapshot } = card;
  if (problem?.kind === "invalid" || problem?.kind === "needs-newer-app") {
    return { stored: { problem } };
  }
  if (!snapshot?.checkFiles || isClosed(card)) return {};
  const held = await context.versions.read(snapshot.id);
  if (!held) return download(card, "", context);
  return { stored: await storeVersion(held, snapshot, context).catch(notSaved), isHeld: true };
}

async function bringUpToDate({ card, changed }: ListedProject, context: ProjectContext) {
  if (!changed) return checkUnchanged(card, context);
  const { facts, revision } = changed;
  // No interview can start on a closed project. Opening it changes its revision again.
  if (isClosed(facts)) return { facts, revision };
  return { facts, ...(await download(card, revision, context)) };
}

/** The new version is written whole, and then one write of the card switches to it. */
export async function updateProject(
  listed: ListedProject,
  context: ProjectContext,
): Promise<ProjectOutcome> {
  const { projects, appVersion, clock, times } = context;
  const { stored, facts, isHeld, revision }: Result = await bringUpToDate(listed, context);
  const problem = stored && "problem" in stored ? stored.problem : null;
  const version = stored && "snapshot" in stored ? stored : undefined;
  let after = listed.card;

  await projects.changeCard(listed.card.id, (card) => {
    const before = card && !card.removed ? card : listed.card;
    if (!stored && !facts && listed.notes.length === 0) return (after = before);
    after = changedCard(before, {
      ...facts,
      ...addedNotes(before, listed.notes),
      ...(version && { snapshot: version.snapshot }),
      ...(revision && { source: { revision, appVersion } }),
      // A file that could not be checked is reported, but leaves no warning on the card.
      problem: isHeld && isConnectionProblem(problem) ? before.problem : problem,
      withdrawn: false,
      behind: problem !== null,
      ...(listed.changed && { checkedAt: clock.now() }),
      ...(problem && { checkedAt: projectSyncedAt(before, times) }),
    });
    return after;
  });

  const outcome = { ...outcomeOf(after), problem, fontMissing: version?.fontMissing ?? false };
  return problem ? { ...outcome, change: "failed" } : outcome;
}
