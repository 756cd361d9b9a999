import { seedFor } from "../ordering/random";
import { NONE, sameOr } from "../records";
import type { Question } from "../schema/question.schema";
import { plainTextOf } from "../text/template";
import { sourceOf } from "./answers";
import type { Context, LiveQuestion, Slot } from "./state.types";
import type { QuestionView } from "./view.types";
import { richWording } from "./wording";

const EMPTY = {};

function missingChoicesOf({ dontKnow, noAnswer }: Question): QuestionView["missingChoices"] {
  if (dontKnow) return noAnswer ? ["dont_know", "refused"] : ["dont_know"];
  return noAnswer ? ["refused"] : NONE;
}

function build(context: Context, slot: Slot, live: LiveQuestion): QuestionView {
  const { state } = context;
  const { question, key } = slot;
  const { asked, given } = live;
  const text = richWording(context, question.text);
  const message = slot.refusal ?? slot.error;
  return {
    id: question.id,
    key,
    type: question.type,
    round: live.round,
    text,
    plainText: plainTextOf(text),
    instruction: question.instruction ? richWording(context, question.instruction) : null,
    help: question.help ? richWording(context, question.help) : null,
    required: asked.required,
    options: asked.options,
    columns: asked.columns,
    // The question's own type resolved these params and checked this value.
    params: asked.params as QuestionView["params"],
    value: live.draft as QuestionView["value"],
    mediaRefs: asked.mediaRefs,
    illustrations: asked.type.needs?.media === undefined ? asked.mediaRefs : NONE,
    zoom: question.zoom ?? false,
    seed: seedFor(state.seed, key),
    missingChoices: missingChoicesOf(question),
    other: given?.other ?? EMPTY,
    missing: given?.missing ?? null,
    source: sourceOf(live) ?? null,
    timingMs: given?.timingMs,
    takenEarlier: given?.takenEarlier,
    progress: state.progress.get(key) ?? EMPTY,
    error: message?.text ?? null,
    errorCodes: message?.codes ?? NONE,
  };
}

/** Keeps each part that is unchanged, and the earlier view itself if all are. */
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
  const { reads } = context.state;
  slot.view = reuseParts(slot.view, build(context, slot, live));
  slot.dependent ||= context.state.reads !== reads;
  slot.stale = false;
  return slot.view;
}
