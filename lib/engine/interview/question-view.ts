import { seedFor } from "../ordering/random";
import { NONE, sameOr } from "../records";
import type { Question } from "../schema/question.schema";
import { plainTextOf } from "../text/template";
import { sourceOf } from "./answers";
import { rowNotesOf } from "./row-checks";
import type { AskedQuestion, Context, LiveQuestion, Slot } from "./state.types";
import type { QuestionView } from "./view.types";
import { richWording } from "./wording";

const EMPTY = {};

/** The parts of a view that the question's own answer cannot change. */
type FixedViewParts = Pick<
  QuestionView,
  | "text"
  | "plainText"
  | "instruction"
  | "help"
  | "options"
  | "columns"
  | "params"
  | "mediaRefs"
  | "seed"
  | "missingChoices"
>;

export function missingChoicesOf({ dontKnow, noAnswer }: Question): QuestionView["missingChoices"] {
  if (dontKnow) return noAnswer ? ["dont_know", "refused"] : ["dont_know"];
  return noAnswer ? ["refused"] : NONE;
}

function fixedPartsOf(
  context: Context,
  { question, key }: Slot,
  asked: AskedQuestion,
): FixedViewParts {
  const text = richWording(context, question.text);
  return {
    text,
    plainText: plainTextOf(text),
    instruction: question.instruction ? richWording(context, question.instruction) : null,
    help: question.help ? richWording(context, question.help) : null,
    options: asked.options,
    columns: asked.columns,
    // The question's own type resolved these params, as it checked the value.
    params: asked.params as QuestionView["params"],
    mediaRefs: asked.mediaRefs,
    seed: seedFor(context.state.seed, key),
    missingChoices: missingChoicesOf(question),
  };
}

function viewOf(
  context: Context,
  slot: Slot,
  live: LiveQuestion,
  setting: FixedViewParts,
): QuestionView {
  const { asked, given, key } = live;
  const { state } = context;
  const { reads } = state;
  const rowNotes = rowNotesOf(context, live);
  slot.dependent ||= state.reads !== reads;
  const message = slot.refusal ?? slot.error;
  return {
    id: asked.id,
    key,
    type: slot.question.type,
    round: live.round,
    required: asked.required,
    text: setting.text,
    plainText: setting.plainText,
    instruction: setting.instruction,
    help: setting.help,
    options: setting.options,
    columns: setting.columns,
    params: setting.params,
    mediaRefs: setting.mediaRefs,
    illustrations: asked.type.needs?.media === undefined ? setting.mediaRefs : NONE,
    zoom: slot.question.zoom ?? false,
    seed: setting.seed,
    missingChoices: setting.missingChoices,
    value: live.draft as QuestionView["value"],
    other: given?.other ?? EMPTY,
    missing: given?.missing ?? null,
    source: sourceOf(live) ?? null,
    timingMs: given?.timingMs,
    takenEarlier: given?.takenEarlier,
    viewings: given?.viewings,
    progress: state.progress.get(key) ?? EMPTY,
    error: message?.text ?? null,
    errorCodes: message?.codes ?? NONE,
    rowNotes,
  };
}

/** Reuses each unchanged part of the earlier view, or that whole view if nothing has changed. */
function reuseParts<View extends object>(earlier: View | null, later: View): View {
  if (!earlier) return later;
  let changed = false;
  for (const part in later) {
    later[part] = sameOr(earlier[part], later[part]);
    changed ||= later[part] !== earlier[part];
  }
  return changed ? later : earlier;
}

export function questionView(context: Context, slot: Slot, live: LiveQuestion): QuestionView {
  if (slot.view && !slot.stale) return slot.view;
  slot.stale = false;
  if (slot.view && slot.worded) {
    slot.view = viewOf(context, slot, live, slot.view);
    return slot.view;
  }

  const { reads } = context.state;
  const setting = fixedPartsOf(context, slot, live.asked);
  slot.dependent ||= context.state.reads !== reads;
  slot.worded = true;
  slot.view = reuseParts(slot.view, viewOf(context, slot, live, setting));
  return slot.view;
}
