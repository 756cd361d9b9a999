// Hermes has no Intl.PluralRules, and without it every language would get English plurals.
import "intl-pluralrules";

import { memoize } from "@/lib/engine/memoize";
import type { AppLanguage } from "@/lib/engine/text/catalogue.types";

export interface AppLocale {
  readonly language: AppLanguage;
  /** The language with its region, which decides how dates and numbers are written. */
  readonly tag: string;
}

let current: AppLocale = { language: "en", tag: "en-GB" };

/** The locale of the interviewer's screens. An interview has a language of its own. */
export const appLocale = () => current;

export function setAppLocale(locale: AppLocale): void {
  current = locale;
}

const numberFormat = memoize((tag: string) => new Intl.NumberFormat(tag));

export const formatNumber = (value: number) => numberFormat(current.tag).format(value);
