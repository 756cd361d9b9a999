import {
  and,
  answered,
  arithmetic,
  BLANK,
  calculated,
  call,
  compare,
  FALSE,
  literal,
  not,
  or,
  orElse,
  TRUE,
  when,
  type Formula,
} from "./formula";
import { includes, sameText, type Warn } from "./operators";
import { Unconvertible } from "./unconvertible";
import {
  asDay,
  asNumber,
  asText,
  condition,
  constant,
  either,
  isGiven,
  number,
  numberIn,
  single,
  tally,
  text,
  type Value,
} from "./values";

/** One call of an ODK function. */
export interface Call {
  readonly args: readonly Value[];
  /** Throws if the call lacks this argument. */
  arg(index: number): Value;
  readonly today: Formula;
  /** A number from 0 to 1 that is this call's own. */
  random(): Formula;
  /** The name of the list from which this row chooses. */
  listOf(row: string): Formula;
  readonly warn: Warn;
}

type OdkFunction = (call: Call) => Value;

const [ZERO, ONE, SPACE] = [literal(0), literal(1), literal(" ")];
const numberOf = (value: Value) => asNumber(value).formula;
const lengthOf = (value: Value) => orElse(calculated("length", asText(value)), ZERO);
const placeOf = (whole: Value, part: Value) => calculated("indexOf", asText(whole), asText(part));

function plus(value: Value, amount: number): Formula {
  const { constant: written, formula } = asNumber(value);
  return typeof written === "number"
    ? literal(written + amount)
    : arithmetic("+", formula, literal(amount));
}

function writtenText({ constant: written }: Value, what: string): string {
  if (typeof written !== "string") throw new Unconvertible(`${what} must be written out in quotes`);
  return written;
}

const ofNumber =
  (name: string, isWhole = false): OdkFunction =>
  ({ arg }) =>
    number(calculated(name, numberOf(arg(0))), isWhole);

/** Our own aggregates pass over a blank or a word. In ODK one of those leaves them without a result. */
const aggregate =
  (name: string): OdkFunction =>
  ({ arg, args }) => {
    const parts = [arg(0), ...args.slice(1)].map(({ rounds, ...value }) => {
      const mayBeWord =
        value.kind === "text" &&
        !value.isPart &&
        [...(value.codes ?? [""])].some((code) => Number.isNaN(numberIn(code)));
      const isNumber = mayBeWord ? answered(arithmetic("*", numberOf(value), ONE)) : isGiven(value);
      const isComplete =
        rounds && isNumber !== TRUE ? compare("=", rounds.count(not(isNumber)), ZERO) : isNumber;
      return { isComplete, numbers: rounds?.each(numberOf(value)) ?? numberOf(value) };
    });
    const result = calculated(name, ...parts.map(({ numbers }) => numbers));
    const isWhole = args.every((value) => value.isWhole);
    return number(when(and(...parts.map(({ isComplete }) => isComplete)), result), isWhole);
  };

/** The texts of all rounds. A blank round stays in the list, as it does in ODK. */
const textsOf = ({ rounds, ...value }: Value) => {
  const own = value.isNeverBlank ? asText(value) : orElse(asText(value), literal(""));
  return rounds?.each(own) ?? own;
};

function selected({ arg, warn }: Call): Value {
  const [chosen, code] = [single(arg(0)), single(arg(1))];
  const written = code.constant === undefined ? undefined : String(code.constant).trim();
  const bothBlank = and(not(isGiven(chosen)), not(isGiven(code)));
  const mayHoldSpaces =
    chosen.kind === "text" && [...(chosen.codes ?? [" "])].some((one) => /\s/.test(one));
  if (mayHoldSpaces) {
    const padded = (value: Value) => call("concat", SPACE, asText(value), SPACE);
    return condition(compare(">", call("indexOf", padded(chosen), padded(code)), ZERO));
  }
  if (written) return condition(includes(chosen, written, warn));
  const isAmong =
    chosen.kind === "codes" ? compare("=", chosen.formula, asText(code)) : sameText(chosen, code);
  return condition(or(isAmong, bothBlank));
}

function codesOf(value: Value): Value {
  const chosen = single(value);
  if (chosen.kind === "codes" || chosen.codes) return chosen;
  throw new Unconvertible("it takes a text for a list of choices");
}

const isPartOfDay = ({ kind, mayBeDay, constant: written }: Value) =>
  kind === "day" || mayBeDay || /^\d*-[\d-]*$/.test(String(written));

const DATE_PARTS = new Map([
  ["%Y", { from: 1, length: 4 }],
  ["%y", { from: 3, length: 2 }],
  ["%m", { from: 6, length: 2 }],
  ["%n", { from: 6, length: 2, withoutZero: true }],
  ["%d", { from: 9, length: 2 }],
  ["%e", { from: 9, length: 2, withoutZero: true }],
]);

function formatDate({ arg }: Call): Value {
  const day = asDay(arg(0));
  const pieces = writtenText(arg(1), "the date's format").split(/(%.)/).filter(Boolean);
  const parts = pieces.map((piece) => {
    if (!piece.startsWith("%")) return literal(piece);
    const part = DATE_PARTS.get(piece);
    if (!part) throw new Unconvertible(`the date format ${piece} has no counterpart`);
    const digits = call("substring", day.formula, literal(part.from), literal(part.length));
    return part.withoutZero ? arithmetic("+", digits, ZERO) : digits;
  });
  const written =
    parts.length === 0 ? BLANK : when(answered(day.formula), call("concat", ...parts));
  return { ...text(written), mayBeDay: pieces.includes("-") };
}

/** `substr` counts from 0, and a place below 0 counts back from the end. */
function placeIn(whole: Value, place: Value): Value {
  const { constant: written, formula } = asNumber(place);
  const fromEnd = arithmetic("+", lengthOf(whole), formula);
  if (typeof written === "number") return number(written < 0 ? fromEnd : formula);
  return number(when(compare("<", formula, ZERO), fromEnd, formula));
}

/** Every text holds, begins with and ends with the empty text. */
const textTest =
  (holds: (whole: Value, part: Value) => Formula): OdkFunction =>
  ({ arg }) =>
    condition(or(holds(arg(0), arg(1)), not(isGiven(single(arg(1))))));

const SAME_NAME = ["abs", "exp", "log", "sqrt", "sin", "cos", "tan", "asin", "acos", "atan"];

export const ODK_FUNCTIONS: Readonly<Record<string, OdkFunction>> = {
  true: () => condition(TRUE),
  false: () => condition(FALSE),
  not: ({ arg }) => condition(not(arg(0).formula)),
  boolean: ({ arg }) => arg(0),
  "boolean-from-string": ({ arg }) =>
    condition(or(...["true", "1"].map((yes) => includes(single(arg(0)), yes, () => {})))),
  if: ({ arg }) => either(arg(1), arg(2), (a, b) => when(arg(0).formula, a, b)),
  coalesce: ({ arg }) => ({
    ...either(arg(0), arg(1), orElse),
    isNeverBlank: single(arg(1)).isNeverBlank,
  }),

  selected,
  "count-selected": ({ arg }) => tally(call("count", codesOf(arg(0)).formula)),
  "selected-at"({ arg }) {
    const { formula, codes } = codesOf(arg(0));
    return { ...text(calculated("nth", formula, plus(arg(1), 1))), codes };
  },
  "jr:choice-name"({ arg, listOf }) {
    const row = arg(1).row ?? writtenText(arg(1), "the question").replace(/^.*[{/]|[}\s]/g, "");
    const label = calculated("lookup", listOf(row), asText(arg(0)), literal("label"));
    // The choice that `or_other` adds is in no list.
    const other = when(compare("=", asText(arg(0)), literal("other")), literal("Other"));
    return text(arg(0).codes?.has("other") ? orElse(label, other) : label);
  },
  "jr:itext": ({ arg }) => arg(0),

  count({ arg }) {
    const { rounds, isAbsentWhenBlank, formula } = arg(0);
    return tally(rounds?.count() ?? (isAbsentWhenBlank ? call("count", formula) : ONE));
  },
  "count-non-empty": ({ arg }) =>
    tally(arg(0).rounds?.count(isGiven(arg(0))) ?? when(isGiven(arg(0)), ONE, ZERO)),
  sum: aggregate("sum"),
  min: aggregate("min"),
  max: aggregate("max"),

  ...Object.fromEntries(SAME_NAME.map((name) => [name, ofNumber(name)])),
  int: ofNumber("trunc", true),
  floor: ofNumber("floor", true),
  ceiling: ofNumber("ceil", true),
  round: ({ arg, args: [, decimals] }) =>
    number(
      calculated("round", numberOf(arg(0)), ...(decimals ? [numberOf(decimals)] : [])),
      !decimals,
    ),
  pow: ({ arg }) => number(calculated("power", numberOf(arg(0)), numberOf(arg(1)))),
  log10: ({ arg }) =>
    number(arithmetic("/", calculated("log", numberOf(arg(0))), call("log", literal(10)))),
  pi: () => constant(Math.PI),
  random: ({ random }) => ({ ...number(random()), isNeverBlank: true }),
  number: ({ arg }) =>
    single(arg(0)).kind === "text"
      ? number(arithmetic("*", numberOf(arg(0)), ONE))
      : asNumber(arg(0)),

  string: ({ arg }) => ({
    ...text(calculated("concat", asText(arg(0)))),
    mayBeDay: isPartOfDay(arg(0)),
  }),
  concat({ args }) {
    const parts = args.map(({ rounds, ...value }) =>
      rounds ? call("concat", rounds.each(asText(value))) : asText(value),
    );
    const given = parts.filter((part) => part !== BLANK);
    return {
      ...text(given.length > 0 ? call("concat", ...given) : BLANK),
      mayBeDay: args.some(isPartOfDay),
    };
  },
  join: ({ arg, args }) =>
    text(call("join", textsOf(single(arg(0))), ...[arg(1), ...args.slice(2)].map(textsOf))),
  "string-length": ({ arg }) => tally(lengthOf(arg(0))),
  substr({ arg, args: [, , end] }) {
    const start = placeIn(arg(0), arg(1));
    const length = end ? [arithmetic("-", placeIn(arg(0), end).formula, start.formula)] : [];
    return text(calculated("substring", asText(arg(0)), plus(start, 1), ...length));
  },
  substring: ({ arg, args }) =>
    text(calculated("substring", asText(arg(0)), ...[arg(1), ...args.slice(2, 3)].map(numberOf))),
  "substring-before": ({ arg }) =>
    text(
      calculated("substring", asText(arg(0)), ONE, arithmetic("-", placeOf(arg(0), arg(1)), ONE)),
    ),
  "substring-after"({ arg }) {
    const place = placeOf(arg(0), arg(1));
    const rest = calculated("substring", asText(arg(0)), arithmetic("+", place, lengthOf(arg(1))));
    return text(when(compare(">", place, ZERO), rest));
  },
  // Our own `contains` ignores case and accents.
  contains: textTest((whole, part) => compare(">", placeOf(whole, part), ZERO)),
  "starts-with": textTest((whole, part) => compare("=", placeOf(whole, part), ONE)),
  "ends-with": textTest((whole, part) => {
    const from = arithmetic("+", arithmetic("-", lengthOf(whole), lengthOf(part)), ONE);
    return compare("=", calculated("substring", asText(whole), from), asText(part));
  }),
  regex: ({ arg }) =>
    condition(
      call("matches", textsOf(single(arg(0))), literal(writtenText(arg(1), "the pattern"))),
    ),

  today: ({ today }) => ({ kind: "day", formula: today, isNeverBlank: true }),
  now: ({ today }) => ({ kind: "moment", formula: today, isNeverBlank: true }),
  date: ({ arg }) => asDay(arg(0)),
  "decimal-date-time": ({ arg }) => asNumber({ ...arg(0), mayBeDay: true }),
  "decimal-time"({ arg }) {
    if (arg(0).kind !== "time") throw new Unconvertible("decimal-time() needs a time question");
    const minutes = arithmetic("-", asText(arg(0)), literal("00:00"));
    return number(arithmetic("/", minutes, literal(24 * 60)));
  },
  "format-date": formatDate,
  "format-date-time": formatDate,
};
