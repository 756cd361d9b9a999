import { createContext, use } from "react";

import type { AppLanguage } from "@/lib/engine/text/catalogue.types";

export interface LanguageChoice {
  /** Null follows the device. */
  readonly chosen: AppLanguage | null;
  /** Applies the language at once. It rejects if the choice could not be stored. */
  readonly choose: (language: AppLanguage | null) => Promise<void>;
}

export const LanguageChoiceContext = createContext<LanguageChoice | null>(null);

export function useLanguageChoice(): LanguageChoice {
  const choice = use(LanguageChoiceContext);
  if (!choice) throw new Error("useLanguageChoice needs an AppLanguageProvider above it");
  return choice;
}
