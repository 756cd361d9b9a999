export type Scalar = string | number | boolean;

export const OPERATORS = ["or", "and", "=", "<", "<=", ">", ">=", "+", "-", "*", "/"] as const;

/** `in` is `=` against a list, and `!=` and `not in` are `not` around it. */
export type Operator = (typeof OPERATORS)[number];

/** `Q5`, `Q5.row` or `Q5[item]`. */
export interface Reference {
  readonly kind: "reference";
  readonly name: string;
  readonly path: readonly Expression[];
}

export interface Call {
  readonly kind: "call";
  readonly name: string;
  readonly args: readonly Expression[];
}

export interface Operation {
  readonly kind: "operation";
  readonly operator: Operator;
  readonly left: Expression;
  readonly right: Expression;
}

export interface Literal {
  readonly kind: "literal";
  readonly value: Scalar;
  /** A number as the host wrote it, since `1.10` and `01` may be codes. */
  readonly digits?: string;
}

export type Expression =
  | Reference
  | Call
  | Operation
  | Literal
  | { readonly kind: "list"; readonly items: readonly Expression[] }
  | { readonly kind: "not"; readonly operand: Expression };

export interface Score {
  readonly points: number;
  readonly most: number;
}

/** What an expression can ask of an interview. Null is unanswered. */
export interface Scope {
  readonly today: string;
  read(name: string, path: readonly string[]): unknown;
  isShown(name: string, path: readonly string[]): boolean;
  /** Over these questions, pages and blocks, or over all. Null when no question applied. */
  score(names: readonly string[]): Score | null;
  /** Takes the name of a list, the code of an item and an attribute. */
  lookUp(keys: readonly unknown[]): unknown;
  /** A number from 0 up to 1, which is the same for this name throughout the interview. */
  draw(name: string): number;
  inRound(codes: readonly unknown[]): Scope;
  /**
   * One scope for each round in which these were asked. If none is in a finished loop, just this
   * scope.
   */
  eachRound(names: readonly string[]): readonly Scope[];
  /** As `eachRound`, but inside a loop it has all rounds so far: of `loop`, if one is named. */
  allRounds(names: readonly string[], loop?: string): readonly Scope[];
  /** Works a call over rounds out once for each change of the answers. */
  once(call: Call, compute: (scope: Scope) => unknown): unknown;
}

/** A call's arguments, worked out only as far as the function asks for them. */
export interface Arguments {
  readonly scope: Scope;
  value(index: number, scope?: Scope): unknown;
  values(from?: number): unknown[];
  /** Reduces the values that the arguments have in each round below this one. */
  overRounds(reduce: (values: unknown[]) => unknown): unknown;
  /** Reduces the first argument's values in all rounds of its loop, or of the loop in the second. */
  inAllRounds(reduce: (values: unknown[]) => unknown): unknown;
  /** The names themselves, as `Q5.row` gives `{ name: "Q5", path: ["row"] }`. */
  references(): { readonly name: string; readonly path: readonly string[] }[];
}

export interface ExpressionFunction {
  /** The fewest and the most arguments. */
  readonly takes: readonly [number, number];
  /** The first questionnaire format that has it. Left out for format 1. */
  readonly format?: number;
  /** Sums up many values. After a loop, each argument is worked out once for every round. */
  readonly gathers?: true;
  call(args: Arguments): unknown;
}
