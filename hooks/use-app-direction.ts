import type { Direction } from "@/contexts/theme-context";
import { isRightToLeft } from "@/lib/engine/text/languages";
import { appLocale } from "@/utils/app-language";

import { useSignal } from "./use-signal";

/** The direction of the interviewer's screens. */
export function useAppDirection(): Direction {
  return isRightToLeft(useSignal(appLocale).language) ? "rtl" : "ltr";
}
