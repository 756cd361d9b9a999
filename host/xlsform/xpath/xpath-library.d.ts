import "xpath";

/** The library's own types leave out its parser. Its version is pinned for that reason. */
declare module "xpath" {
  export function parse(source: string): { expression: { expression: object } };

  export class XString {
    readonly str: string;
  }
  export class XNumber {
    readonly num: number;
  }
  export class VariableReference {
    readonly variable: string;
  }
  export class FunctionCall {
    readonly functionName: string;
    readonly arguments: readonly object[];
  }
  export class Step {
    static readonly CHILD: number;
    static readonly PARENT: number;
    static readonly SELF: number;
    readonly axis: number;
    readonly nodeTest: { readonly name?: string };
    readonly predicates: readonly object[];
  }
  export class PathExpr {
    readonly filter?: object;
    readonly filterPredicates?: readonly object[];
    readonly locationPath?: { readonly absolute: boolean; readonly steps: readonly Step[] };
  }

  type Operation = new () => { readonly lhs: object; readonly rhs: object };
  export const UnaryMinusOperation: new () => { readonly rhs: object };
  export const OrOperation: Operation;
  export const AndOperation: Operation;
  export const EqualsOperation: Operation;
  export const NotEqualOperation: Operation;
  export const LessThanOperation: Operation;
  export const LessThanOrEqualOperation: Operation;
  export const GreaterThanOperation: Operation;
  export const GreaterThanOrEqualOperation: Operation;
  export const PlusOperation: Operation;
  export const MinusOperation: Operation;
  export const MultiplyOperation: Operation;
  export const DivOperation: Operation;
  export const ModOperation: Operation;
}
