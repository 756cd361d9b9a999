export type PhraseTable = Readonly<
  Record<string, { readonly en: string; readonly de: string; readonly ar: string }>
>;

/** Fills `{name}` slots. When `count` is 1, the phrase `<key>One` is used if there is one. */
export type PhraseSlots = Readonly<Record<string, string | number | undefined>>;
