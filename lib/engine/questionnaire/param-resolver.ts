import type { ParamResolver } from "../question-types/question-type.types";
import type { Text } from "../schema/fields.schema";

export const DAY_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const NUMBER_PATTERN = /^\s*-?\d+(\.\d+)?\s*$/;

interface ParamReaders {
  text(text: Text): string;
  /** Left out, a limit that depends on answers is no limit. */
  calculate?(expression: string, wanted: "number" | "day"): unknown;
  onFile?(ref: string): void;
}

export function createParamResolver({ text, calculate, onFile }: ParamReaders): ParamResolver {
  function optionalText(written: Text): string;
  function optionalText(written: Text | undefined): string | undefined;
  function optionalText(written: Text | undefined) {
    return written === undefined ? undefined : text(written);
  }
  return {
    text: optionalText,
    number(limit) {
      if (typeof limit !== "string") return limit;
      const value = NUMBER_PATTERN.test(limit) ? limit : calculate?.(limit, "number");
      return NUMBER_PATTERN.test(String(value)) ? Number(value) : undefined;
    },
    day(limit) {
      const value = !limit || DAY_PATTERN.test(limit) ? limit : calculate?.(limit, "day");
      return typeof value === "string" && DAY_PATTERN.test(value) ? value : undefined;
    },
    file(ref) {
      if (ref) onFile?.(ref);
      return ref;
    },
  };
}
