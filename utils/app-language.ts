// Hermes has no Intl.PluralRules, and without it every language would get English plurals.
import "intl-pluralrules";

import { memoize } from "@/lib/engine/memoize";
import type { AppLanguage } from "@/lib/engine/text/catalogue.types";

import { createSignal } from "./signal";

export const APP_LANGUAGES: readonly AppLanguage[] = ["en", "de", "es", "fr", "ar"];

export interface AppLocale {
  readonly language: AppLanguage;
  /** The language with its region, which decides how dates and numbers are written. */
  readonly tag: string;
}

interface DeviceLocale {
  readonly languageCode: string | null;
  readonly regionCode: string | null;
}

export const toAppLanguage = (code: unknown) => APP_LANGUAGES.find((known) => known === code);

/** The chosen language, or else the first of the device's languages that the app has. */
export function resolveLocale(
  chosen: AppLanguage | null,
  deviceLocales: readonly DeviceLocale[],
): AppLocale {
  const spoken = deviceLocales.flatMap(({ languageCode }) => toAppLanguage(languageCode) ?? []);
  const language = chosen ?? spoken[0] ?? "en";
  const deviceRegion = deviceLocales.find((one) => one.languageCode === language)?.regionCode;
  // Plain "en" means American dates to Intl, but the app's English is British.
  const region = deviceRegion ?? (language === "en" ? "GB" : null);
  // Questionnaires and exports use this calendar and these digits, so the screens do too.
  return { language, tag: `${language}${region ? `-${region}` : ""}-u-ca-gregory-nu-latn` };
}

/** The locale of the interviewer's screens. An interview has a language of its own. */
export const appLocale = createSignal(resolveLocale(null, []));

const numberFormat = memoize((tag: string) => new Intl.NumberFormat(tag));

export const formatNumber = (value: number) => numberFormat(appLocale.get().tag).format(value);
