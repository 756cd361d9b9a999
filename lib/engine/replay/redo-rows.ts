import { numbersOf } from "../expressions/values";
import type { QuestionView } from "../interview/view.types";
import type { Attributed } from "../lists/attributes";
import type { Random } from "../ordering/random";
import { questionType } from "../question-types";
import { readNumber } from "../question-types/basic/typed-number";
import type { OptionView } from "../question-types/question-type.types";
import { own } from "../records";

/** A row check often compares a cell with an attribute, so the attribute itself is a good guess. */
function guessRow(question: QuestionView, row: OptionView & Attributed, random: Random): unknown {
  const known = numbersOf(row.attributes);
  const columns = question.columns.map((column) => {
    const fitting = known.filter((number) => typeof readNumber(number, column) === "number");
    if (fitting.length === 0 || random.int(0, 1) === 0) return column;
    const guess = random.pick(fitting);
    return { ...column, min: guess, max: guess };
  });
  return questionType(question.type).random({ ...question, options: [row], columns }, random);
}

/** The grid's answer with new guesses in the rows that a hard check refuses, if there are any. */
export function redoRefusedRows(question: QuestionView, random: Random): unknown {
  const refused = question.options.filter(
    ({ code }) => own(question.rowNotes, code)?.warn === false,
  );
  if (refused.length === 0) return undefined;
  return Object.assign(
    {},
    question.value,
    ...refused.map((row) => guessRow(question, row, random)),
  );
}
