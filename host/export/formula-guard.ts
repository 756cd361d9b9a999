import { isNumeral } from "./numerals";

// A spreadsheet that splits on semicolons or tabs ignores our quotes. For it a cell also begins
// after each semicolon, tab and line break inside a text.
const beforeCellStart = (signs: string) =>
  new RegExp(`(?<=^|[;\\t\\r\\n])(?=[ "]{0,20}[${signs}])|^(?=[\\t\\r])`, "g");
const FORMULA_SIGNS = "=+\\-@＝＋－＠";
const BEFORE_FORMULA = beforeCellStart(FORMULA_SIGNS);
const BEFORE_FORMULA_OR_GUARD = beforeCellStart(`${FORMULA_SIGNS}'`);

/** Puts an apostrophe wherever a spreadsheet could take the rest for a formula. */
export const guardFormulas = (text: string) => text.replace(BEFORE_FORMULA, "'");

/** SPSS ends a case at a line break, even inside quotes. */
const inOneLine = (text: string) => text.replace(/\r\n|\p{Cc}/gu, " ");

/** Also guards the text's own apostrophes in those places, so that SPSS can remove the guards. */
export const guardForSyntax = (text: string) =>
  isNumeral(text) ? text : inOneLine(text).replace(BEFORE_FORMULA_OR_GUARD, "'");

export const syntaxGuardCount = (text: string) =>
  guardForSyntax(text).length - inOneLine(text).length;
