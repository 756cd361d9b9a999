import { own, type ColumnView, type OptionView, type QuestionView } from "@/lib/engine";
import { hasTypedColumns } from "@/lib/engine/question-types/basic/matrix-cells";
import {
  chosenColumns,
  typedRowOf,
  type MatrixValue,
} from "@/lib/engine/question-types/basic/matrix-rows";
import { NO_CARD } from "@/lib/engine/question-types/trade-offs/conjoint";
import { cellText } from "@/lib/engine/text/answer-text";
import { countOf } from "@/utils/format";

import { html, type Html } from "../../page/html";
import { scrollingTable } from "../../page/parts";
import type { AnswerContext, AnswerDrawings } from "./answer.types";
import { item, LONGEST_FULL_LIST, remark, tick } from "./parts";

type GridCell = Html | string;

/** The first cell of `head` and of each row is its name. */
function grid(
  [corner, ...head]: readonly GridCell[],
  rows: readonly (readonly GridCell[])[],
  kind = "",
) {
  const names = head.map((name) => html`<th scope="col">${name}</th>`);
  const body = rows.map(
    ([name, ...cells]) =>
      html`<tr>
        <th scope="row">${name}</th>
        ${cells.map((cell) => html`<td>${cell}</td>`)}
      </tr>`,
  );
  return scrollingTable(
    "Answers",
    html`<thead>
        <tr>
          <td>${corner}</td>
          ${names}
        </tr>
      </thead>
      <tbody>
        ${body}
      </tbody>`,
    `answers ${kind}`,
  );
}

function rowsAndColumns(
  value: MatrixValue,
  question: QuestionView,
  context: AnswerContext,
  shape: "radio" | "box",
) {
  const { options, columns, other } = question;
  const shown =
    options.length > LONGEST_FULL_LIST ? options.filter(({ code }) => own(value, code)) : options;

  function cell({ code }: OptionView, column: ColumnView): GridCell {
    const row = own(value, code);
    if (!hasTypedColumns(columns)) return tick(chosenColumns(row).includes(column.code), shape);
    const typed = own(typedRowOf(row), column.code);
    return typed === undefined ? "–" : cellText(typed, column, context.language);
  }

  const table = grid(
    ["", ...columns.map((column) => item(column, context))],
    shown.map((row) => [item(row, context, other), ...columns.map((column) => cell(row, column))]),
  );
  const empty = options.length - shown.length;
  return html`${table}${empty > 0 && remark(`${countOf(empty, "more row")} left empty`)}`;
}

export const gridAnswers = {
  matrix: (value, question, context) =>
    rowsAndColumns(value, question, context, question.params.multiple ? "box" : "radio"),
  stack_matrix: (value, question, context) => rowsAndColumns(value, question, context, "radio"),
  association: (value, question, context) => rowsAndColumns(value, question, context, "box"),

  best_worst(sets, { options, params }, context) {
    const { phrases } = context.language;
    const ends = [params.bestLabel ?? phrases("most"), params.worstLabel ?? phrases("least")];
    const items = new Map(options.map((option) => [option.code, item(option, context)]));
    const tables = sets.map(({ shown, best, worst }, at) =>
      grid(
        [`Set ${at + 1}`, ...ends],
        shown.map((code) => [items.get(code) ?? code, tick(code === best), tick(code === worst)]),
      ),
    );
    return html`<div class="sets">${tables}</div>`;
  },

  conjoint(sets, { params }, context) {
    const noneLabel = params.noneLabel ?? context.language.phrases("noCard");
    const tables = sets.map(({ cards, chosen }, at) => {
      const heads = cards.map((_, place) => html`${tick(chosen === place + 1)} Card ${place + 1}`);
      const rows = params.attributes.map(({ code, label, levels }) => [
        label,
        ...cards.map((card) => {
          const level = levels.find((each) => each.code === card[code]);
          return level ? item(level, context) : "–";
        }),
      ]);
      const none = html`<ul class="choices">
        <li>${tick(chosen === NO_CARD)}${noneLabel}</li>
      </ul>`;
      return html`${grid([`Set ${at + 1}`, ...heads], rows, "cards")}${params.none && none}`;
    });
    return html`${tables}`;
  },
} satisfies Partial<AnswerDrawings>;
