import { balanceKey, drawGroup, type DrawOwner } from "../ordering/draws";
import { keyOf } from "../round-path";
import { own } from "../records";
import type { Selection } from "../schema/selection.schema";
import type { DeviceMemory, InterviewContent } from "./content.types";
import { roundsAround } from "./entered-rounds";
import type { InterviewState, OpenPage } from "./state.types";
import { blocksAround } from "../questionnaire/outline";

/** Enough for any field period, and small enough to read at the start of every interview. */
const MOST_LABELS = 5000;

const isBalanced = (selection: Selection | undefined) =>
  typeof selection === "object" && selection.pickBy === "least_asked";

const keysOf = (owner: DrawOwner, items: readonly { code: string }[]) =>
  items.map((item) => balanceKey(owner, item.code));

function balancedOn({ part, slots, cursor: { round } }: OpenPage): string[] {
  const keys = [part, ...blocksAround(part)].flatMap((asked) =>
    asked.parent?.block.pickBy === "least_asked"
      ? keysOf(`block:${asked.parent.code}`, [asked])
      : [],
  );
  for (const { loop, item } of roundsAround(round)) {
    if (isBalanced(loop.block.loop?.over)) keys.push(...keysOf(`loop:${loop.code}`, [item]));
  }
  for (const { question, live } of slots) {
    if (!live) continue;
    if (isBalanced(question.optionsFrom))
      keys.push(...keysOf(`options:${question.id}`, live.asked.options));
    if (isBalanced(question.columnsFrom))
      keys.push(...keysOf(`columns:${question.id}`, live.asked.columns));
  }
  return keys;
}

function withDraws(balance: DeviceMemory["balance"], state: InterviewState) {
  const keys = new Set(state.route.flatMap(balancedOn));
  for (const split of state.questionnaire.splits.values()) {
    const group = split.even && drawGroup(split, state);
    if (group) keys.add(balanceKey(`split:${split.id}`, group.code));
  }
  const counts = [...keys].map((key) => [key, (own(balance, key) ?? 0) + 1] as const);
  return { ...balance, ...Object.fromEntries(counts) };
}

/** A question that this interview did not reach keeps the answer of an earlier one. */
function withCarried(
  carried: DeviceMemory["carried"],
  state: InterviewState,
  content: InterviewContent,
) {
  const byKey = new Map(carried.map((entry) => [keyOf(entry.questionId, entry.round), entry]));
  for (const { questionId, round, value, other, answeredAt } of content.answers) {
    if (!state.questionnaire.questions.get(questionId)?.question.carry) continue;
    const entry = {
      questionId,
      value,
      answeredAt,
      ...(round && { round }),
      ...(other && { other }),
    };
    byKey.set(keyOf(questionId, round), entry);
  }
  return [...byKey.values()].filter((entry) => entry.value !== null);
}

/**
 * Only a complete interview counts toward the balance and takes its name. Any other may be
 * repeated.
 */
export function remember(
  memory: DeviceMemory,
  state: InterviewState,
  content: InterviewContent,
): DeviceMemory {
  const carried = withCarried(memory.carried, state, content);
  if (content.outcome !== "complete") return { ...memory, carried };
  const labels = content.label ? [...new Set([...memory.labels, content.label])] : memory.labels;
  return { balance: withDraws(memory.balance, state), carried, labels: labels.slice(-MOST_LABELS) };
}
