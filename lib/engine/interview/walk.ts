import { arrange, rotates } from "../ordering/arrange";
import { drawSome } from "../ordering/draws";
import { seedFor } from "../ordering/random";
import { dependenciesOf } from "../questionnaire/dependencies";
import {
  isWithin,
  rosterPageOf,
  totalWeight,
  type BlockPart,
  type Part,
} from "../questionnaire/outline";
import { enterRound } from "./entered-rounds";
import { answeredParts } from "./given-answers";
import { nextRosterRound, roundsOf } from "./loop-rounds";
import { closeTopPage, openPage } from "./pages";
import { holds } from "./scope";
import type { Context, Cursor, InterviewState, OpenPage, Round } from "./state.types";

type Step = Part | Round;

const isRound = (step: Step): step is Round => "item" in step;
const weightOf = (step: Step | undefined) => (step && !isRound(step) ? step.weight : 1);

const conditionOf = (part: Part) => (part.kind === "page" ? part.page : part.block).showIf;

/**
 * Hidden parts are not drawn, since they would use up a pick. A condition on the block's own
 * answers cannot be judged yet.
 */
function canBeDrawn(context: Context, part: Part, from: BlockPart): boolean {
  if (part.anchor) return false;
  const showIf = conditionOf(part);
  if (!showIf || holds(context, showIf)) return true;
  const { questionnaire } = context.state;
  const { questions } = dependenciesOf(questionnaire, questionnaire.parse(showIf));
  return [...questions].some(({ page }) => isWithin(page, from));
}

function partsOf(context: Context, from: BlockPart): readonly Part[] {
  const { state } = context;
  const { block, parts } = from;
  if (!block.pick && !rotates(block.rotate)) return parts;
  const owner = `block:${block.id}` as const;
  const drawable = block.pick && parts.filter((part) => canBeDrawn(context, part, from));
  const drawn =
    drawable && drawSome(drawable, block, owner, state, () => answeredParts(context, from));
  const asked = drawn ? parts.filter((part) => part.anchor || drawn.has(part)) : parts;
  return arrange(asked, { rotation: block.rotate, seed: seedFor(state.seed, owner) });
}

/** The first of the steps inside the one that `parent` stands on. They share its progress. */
function enter(parent: Cursor, steps: readonly Step[], round = parent.round): Cursor {
  const span = weightOf(parent.steps[parent.index]) * parent.scale;
  const scale = span / steps.reduce((total, step) => total + weightOf(step), 0);
  return { parent, steps, index: 0, round, progress: parent.progress, scale };
}

/** A roster's page of cards follows its rounds, which the walk puts ahead of it one by one. */
function enterBlock(context: Context, cursor: Cursor, part: BlockPart): Cursor {
  const { loop } = part.block;
  if (!loop?.open)
    return enter(cursor, loop ? roundsOf(context, part, loop) : partsOf(context, part));
  return enter(cursor, [rosterPageOf(part)]);
}

function stepOver({ parent, steps, index, round, progress, scale }: Cursor): Cursor {
  const passed = weightOf(steps[index]) * scale;
  return { parent, steps, index: index + 1, round, progress: progress + passed, scale };
}

function firstCursor({ questionnaire: { outline } }: InterviewState): Cursor {
  const scale = 1 / totalWeight(outline.parts);
  return { parent: null, steps: outline.parts, index: 0, round: undefined, progress: 0, scale };
}

/**
 * Opens the next page that is not hidden, and returns it, or null at the end. A jump passes over
 * everything ahead of its target, and goes on from there if the target is hidden.
 */
export function openNextPage(state: InterviewState, jumpTo?: Part): OpenPage | null {
  const current = state.route.at(-1);
  let cursor = current ? stepOver(current.cursor) : firstCursor(state);
  let target = jumpTo;

  for (;;) {
    const step = cursor.steps[cursor.index];
    if (!step) {
      if (!cursor.parent) return null;
      cursor = stepOver(cursor.parent);
      continue;
    }
    const part = isRound(step) ? step.loop : step;
    if (target && !isWithin(target, part)) {
      cursor = stepOver(cursor);
      continue;
    }
    if (isRound(step)) {
      enterRound(state, step);
      cursor = enter(cursor, partsOf({ state, round: step }, step.loop), step);
      continue;
    }

    const context = { state, round: cursor.round };
    const isShown = holds(context, conditionOf(step));
    if (step === target || !isShown) target = undefined;
    if (isShown && step.kind === "block") {
      cursor = enterBlock(context, cursor, step);
      continue;
    }
    const round = step.kind === "page" && step.roster && nextRosterRound(context, step.roster);
    if (round) {
      // Nobody knows how many rounds will be added, so each takes a third of the progress left.
      const scale = cursor.scale * (round.number === 1 ? 1 / 3 : 2 / 3);
      cursor = { ...cursor, steps: [round, step], index: 0, scale };
      continue;
    }
    if (isShown && step.kind === "page") {
      const page = openPage(state, step, cursor);
      if (page.slots.length === 0 || page.slots.some((slot) => slot.live)) return page;
      closeTopPage(state);
    }
    cursor = stepOver(cursor);
  }
}
