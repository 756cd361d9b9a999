/** A text in each language that has it. */
export type Translations = Readonly<Record<string, string>>;

/** One row of the translator's sheet. */
export interface TextEntry {
  /** Names the text by ids and codes, so that it is found again after the questionnaire was edited. */
  readonly place: string;
  readonly texts: Translations;
  readonly note?: string;
  /** Set for one of the app's phrases. */
  readonly phrase?: { readonly name: string; readonly english: string };
}

export interface Change {
  readonly entry: TextEntry;
  /** Only the languages that are new or different. */
  readonly texts: Translations;
}

/** A JSON file or an XLSForm, with its texts as they are written there. */
export interface TranslatableFile {
  readonly entries: readonly TextEntry[];
  /** The file's new content. All else in it stays as it is. */
  merged(changes: readonly Change[], languages: readonly string[]): Promise<string | Uint8Array>;
}
