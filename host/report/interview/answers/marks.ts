import { sortBy } from "es-toolkit/array";

import { penColors } from "@/constants/mark-colors";
import { own, type QuestionView, type ValueOf } from "@/lib/engine";

import { cssShare } from "../../fieldwork/parts";
import { html, type Html } from "../../page/html";
import type { AnswerContext, AnswerDrawings } from "./answer.types";
import { item, remark, stimulusView } from "./parts";

/** A spot, or the top left corner of an area, from 0 to 1 of the picture. */
interface Place {
  readonly x: number;
  readonly y: number;
  readonly width?: number;
  readonly height?: number;
}

interface Mark extends Place {
  readonly name: Html | string | undefined;
  /** The CSS variables of its pen. */
  readonly pen?: string;
}

export function placeStyle({ x, y, width, height }: Place): string {
  const size = width && height ? `width:${cssShare(width)};height:${cssShare(height)};` : "";
  return `left:${cssShare(x)};top:${cssShare(y)};${size}`;
}

/** Lays `marks` over a picture, or over an empty square. */
export function board(ref: string | undefined, marks: readonly Html[], context: AnswerContext) {
  return context.stimulus(ref)
    ? html`<div class="board">${stimulusView(ref, context)}${marks}</div>`
    : html`<div class="board blank">${marks}</div>
        ${stimulusView(ref, context)}`;
}

const signs = (marks: readonly Mark[]) =>
  marks.map(
    (mark, at) =>
      html`<span class="${mark.width ? "area" : "spot"}" style="${placeStyle(mark)}${mark.pen}"
        ><b class="pin">${at + 1}</b></span
      >`,
  );

function legend(marks: readonly Mark[]) {
  const rows = marks.map(
    ({ name, pen }, at) =>
      html`<li><b class="pin" style="${pen}">${at + 1}</b><bdi>${name}</bdi></li>`,
  );
  return (
    marks.some(({ name }) => name) &&
    html`<ol class="pins">
      ${rows}
    </ol>`
  );
}

const marked = (marks: readonly Mark[], { mediaRefs }: QuestionView, context: AnswerContext) =>
  html`<div class="beside">
    <div>${board(mediaRefs[0], signs(marks), context)}</div>
    ${legend(marks)}
  </div>`;

/** Returns a function that adds to a mark the name and the colours of its pen. */
function pensOf({ options, params }: QuestionView<"feature_mark" | "marker">) {
  const colors = penColors(options, params.colors);
  return <Coded extends { readonly code?: string }>(mark: Coded) => {
    const color = colors.get(mark.code ?? "");
    return {
      ...mark,
      name: options.find(({ code }) => code === mark.code)?.label,
      pen: color && `--pen:${color.solid};--on-pen:${color.ink};--wash:${color.wash}`,
    };
  };
}

function markedPassage({ passages }: ValueOf<"marker">, question: QuestionView<"marker">) {
  const { passage } = question.params;
  const marks = sortBy(passages, ["start"]).map(pensOf(question));
  let reached = 0;
  const pieces = marks.flatMap(({ start, end, text, pen }) => {
    // A mark that was made in another language has no place here. It stands in the list alone.
    if (start < reached || passage.slice(start, end) !== text) return [];
    const before = passage.slice(reached, start);
    reached = end;
    return html`${before}<mark style="${pen}">${text}</mark>`;
  });
  const rows = marks.map(
    ({ name, pen, text }) =>
      html`<li><mark style="${pen}">${name ?? "Marked"}</mark><q>${text}</q></li>`,
  );
  return html`<p class="marked-text">
      <span class="typed">${[...pieces, passage.slice(reached)]}</span>
    </p>
    ${
      marks.length > 0 &&
      html`<ul class="pins">
        ${rows}
      </ul>`
    }`;
}

const placedItems = (
  spots: ValueOf<"mapping">,
  { options }: QuestionView,
  context: AnswerContext,
) =>
  options.flatMap((option): Mark[] => {
    const spot = own(spots, option.code);
    return spot ? [{ ...spot, name: item(option, context) }] : [];
  });

function unplacedItems(spots: ValueOf<"mapping">, { options }: QuestionView) {
  const labels = options.filter(({ code }) => !own(spots, code)).map(({ label }) => label);
  return labels.length > 0 && remark(`Not placed: ${labels.join(", ")}`);
}

export const markAnswers = {
  poi: (pins, question, context) =>
    marked(
      pins.map((pin) => ({ ...pin, name: pin.comment || "No comment" })),
      question,
      context,
    ),

  feature_mark: (marks, question, context) =>
    marked(marks.map(pensOf(question)), question, context),

  marker(value, question, context) {
    const words = question.params.passage && markedPassage(value, question);
    const areas =
      question.mediaRefs[0] && marked(value.areas.map(pensOf(question)), question, context);
    return html`${words}${areas}`;
  },

  mapping: (spots, question, context) =>
    html`${marked(placedItems(spots, question, context), question, context)}${unplacedItems(spots, question)}`,

  portfolio(spots, question, context) {
    const { x, y } = question.params.gridAxes;
    const marks = placedItems(spots, question, context);
    const ends = [y.high, x.low, x.high, y.low].map((words) => html`<bdi>${words}</bdi>`);
    return html`<div class="beside">
        <div class="axes">
          ${ends}
          <div>${board(question.mediaRefs[0], signs(marks), context)}</div>
        </div>
        ${legend(marks)}
      </div>
      ${unplacedItems(spots, question)}`;
  },
} satisfies Partial<AnswerDrawings>;
