/** The plural forms are those of the Unicode CLDR. The slot `count` chooses among them. */
interface TwoForms {
  readonly one: string;
  readonly other: string;
}

/** `few` is for 3 to 10, `many` for 11 to 99, and `other` for 0, 100 and fractions. */
interface ArabicForms extends TwoForms {
  readonly two: string;
  readonly few: string;
  readonly many: string;
}

/** One text in every language of the app. Words in curly brackets are slots. */
export type Message = {
  readonly en: string | TwoForms;
  readonly de: string | TwoForms;
  readonly es: string | TwoForms;
  /** French also uses `one` for a count of 0. */
  readonly fr: string | TwoForms;
  readonly ar: string | ArabicForms;
};

export type AppLanguage = keyof Message;

export type Catalogue = Readonly<Record<string, Message>>;

export type Slots = Readonly<Record<string, string | number | undefined>>;
