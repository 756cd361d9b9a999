import { own, type QuestionView } from "@/lib/engine";
import { scalePoints } from "@/lib/engine/question-types/basic/scale";
import { amountText } from "@/lib/engine/text/answer-text";
import { formatDay } from "@/lib/engine/text/formats";
import { countOf } from "@/utils/format";

import { html } from "../../page/html";
import type { AnswerContext, AnswerDrawings, DrawAnswer } from "./answer.types";
import { amounts, given, item, LONGEST_FULL_LIST, remark, scaleEnds, slider, tick } from "./parts";

const MOST_DRAWN_POINTS = 11;

function choices(codes: readonly string[], question: QuestionView, context: AnswerContext) {
  const { options, other, type } = question;
  const chosen = new Set(codes);
  const isLong = options.length > LONGEST_FULL_LIST;
  const rows = (isLong ? options.filter(({ code }) => chosen.has(code)) : options).map((option) => {
    const mark = tick(chosen.has(option.code), type === "multi" ? "box" : "radio");
    return html`<li>${mark}${item(option, context, other)}</li>`;
  });
  return html`<ul class="choices">
      ${rows}
    </ul>
    ${isLong && remark(`Chosen from ${countOf(options.length, "option")}`)}`;
}

const productScale: DrawAnswer<"product_compare" | "product_rank_scale"> = (
  places,
  { options, params },
  context,
) =>
  amounts(
    options.map((option) => ({ name: item(option, context), value: own(places, option.code) })),
    params,
  );

export const basicAnswers = {
  single: (code, question, context) => choices([code], question, context),
  multi: choices,
  open: given,
  time: given,
  barcode: given,
  note: given,
  date: (day, _, { language }) => given(formatDay(day, language.code)),
  numeric: (amount, { params }, { language }) =>
    given(typeof amount === "number" ? amountText(amount, params, language.code) : amount),

  scale(value, { params }) {
    const points = scalePoints(params);
    if (points.length > MOST_DRAWN_POINTS || !points.includes(value)) return slider(value, params);
    const drawn = points.map((point) =>
      point === value ? html`<b>${point}</b>` : html`<span>${point}</span>`,
    );
    return html`<div class="scale">
      <p class="points" role="img" aria-label="${value} of ${params.max}">${drawn}</p>
      ${(params.minLabel ?? params.maxLabel) && scaleEnds(params)}
    </div>`;
  },

  slidebar: (value, { params }) => slider(value, params),
  product_compare: productScale,
  product_rank_scale: productScale,

  point_allocation: (points, { options, params }, context) =>
    amounts(
      options.map((option) => ({
        name: item(option, context),
        value: own(points, option.code) ?? 0,
      })),
      { min: 0, max: params.totalPoints },
    ),

  ranking(codes, { options }, context) {
    const rows = codes.map((code, at) => {
      const option = options.find((each) => each.code === code) ?? { code, label: code };
      return html`<li><b class="pin">${at + 1}</b>${item(option, context)}</li>`;
    });
    return html`<ol class="pins">
      ${rows}
    </ol>`;
  },
} satisfies Partial<AnswerDrawings>;
