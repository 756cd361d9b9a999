import { DAY_PATTERN } from "../days";
import { trimFloatError, toNumber } from "../numbers";
import type { ParamResolver } from "../question-types/question-type.types";
import type { Text } from "../schema/fields.schema";
import { toTime } from "../times";

interface ParamReaders {
  text(text: Text): string;
  /** Without this, a limit that depends on answers is ignored. */
  calculate?(expression: string, wanted: "number" | "day" | "time"): unknown;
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
      const value = toNumber(limit) ?? toNumber(limit && calculate?.(limit, "number"));
      return value === null ? undefined : trimFloatError(value);
    },
    day(limit) {
      const value = !limit || DAY_PATTERN.test(limit) ? limit : calculate?.(limit, "day");
      return typeof value === "string" && DAY_PATTERN.test(value) ? value : undefined;
    },
    time: (limit) => toTime(limit) ?? toTime(limit && calculate?.(limit, "time")) ?? undefined,
    file(ref) {
      if (ref) onFile?.(ref);
      return ref;
    },
  };
}
