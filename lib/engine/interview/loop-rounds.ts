import { LIMITS } from "../limits";
import { arrange } from "../ordering/arrange";
import { firstOf } from "../ordering/draws";
import type { Item } from "../questionnaire/item";
import type { BlockPart } from "../questionnaire/outline";
import { keyOf, pathBelow } from "../round-path";
import type { Loop } from "../schema/block.schema";
import { answeredRounds } from "./given-answers";
import { orderingFor } from "./item-order";
import { resolverFor, toItems } from "./items";
import { select } from "./selections";
import type { Context, Round } from "./state.types";
import { plainWording } from "./wording";

function createRound(
  { round: outer }: Context,
  loop: BlockPart,
  item: Item,
  number: number,
  count: number | null,
): Round {
  const path = pathBelow(outer?.path, item.code);
  const key = keyOf(loop.code, path);
  const loopKey = keyOf(loop.code, outer?.path);
  return { loop, item, outer, path, key, loopKey, number, count, unfinished: false };
}

/** A roster's round with no `itemName` reads "Entry 2", and a counted one just "2". */
function numberedItem(
  context: Context,
  { itemName, open }: Loop,
  code: string,
  number: number,
): Item {
  const { phrases } = context.state.language;
  const name = itemName ? plainWording(context, itemName) : open && phrases("rosterEntry");
  return { code, label: name ? `${name} ${number}` : code };
}

/** The rounds that a loop with `over` or `times` asks of this respondent, in the order asked. */
export function roundsOf(context: Context, part: BlockPart, loop: Loop): Round[] {
  const owner = `loop:${part.code}` as const;
  const all = context.state.questionnaire.candidates.rounds(loop);
  const kept = () => answeredRounds(context, part);
  const selected = loop.over
    ? toItems(context, select(context, loop.over, all, owner, kept))
    : all
        .slice(0, Math.max(0, resolverFor(context).number(loop.times) ?? 0))
        .map(({ code }, at) => numberedItem(context, loop, code, at + 1));
  const items = arrange(selected, orderingFor(context, loop.rotate, owner));
  const asked = firstOf(items, loop.max ?? LIMITS.loopRounds, kept);
  return asked.map((item, at) => createRound(context, part, item, at + 1, asked.length));
}

/** The first round of a roster that the route has not entered yet. */
export function nextRosterRound(context: Context, roster: BlockPart): Round | undefined {
  const { state, round } = context;
  const loopKey = keyOf(roster.code, round?.path);
  const number = (state.rounds.get(loopKey)?.size ?? 0) + 1;
  const code = state.rosters.get(loopKey)?.[number - 1];
  if (code === undefined || !roster.block.loop) return undefined;
  return createRound(
    context,
    roster,
    numberedItem(context, roster.block.loop, code, number),
    number,
    null,
  );
}
