import { Platform, type KeyboardTypeOptions } from "react-native";

import type { NumberRules } from "@/lib/engine/question-types/basic/typed-number";

/** The plain number pads have no minus sign, so they serve only where none can be needed. */
export function numberKeypad({ min = -Infinity, decimals }: NumberRules): KeyboardTypeOptions {
  if (min < 0) return Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";
  return decimals === 0 ? "number-pad" : "decimal-pad";
}
