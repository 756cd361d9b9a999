export type Tone = "neutral" | "brand" | "success" | "warning" | "danger" | "info";

/** `ink` is readable text on `fill`, and on the page, cards and sheets too. */
export interface ToneColors {
  readonly ink: string;
  readonly fill: string;
}

export interface Palette extends Readonly<Record<Tone, ToneColors>> {
  readonly dark: boolean;

  readonly page: string;
  readonly pageTint: string;
  readonly card: string;
  readonly cardTint: string;
  /** Sheets, dialogs and menus. */
  readonly raised: string;
  /** Behind a chosen option. */
  readonly selected: string;

  /** These three have 4.5:1 on every surface above. */
  readonly text: string;
  readonly textMuted: string;
  readonly onSelected: string;
  /** Links and brand-coloured text on the page, cards and sheets. On a tint, use `onSelected`. */
  readonly link: string;

  /** Progress, marks and chosen outlines. It has 3:1, so it never carries small text. */
  readonly accent: string;
  /** A tick or an icon on `accent`. */
  readonly onAccent: string;
  /** Solid brand colour under a label. Edge it with `fillOutline`: it may be close to the page. */
  readonly fill: string;
  readonly onFill: string;
  readonly fillOutline: string;

  /** Decorative edges and rules. */
  readonly outline: string;
  /** Edges that show where a control is: 3:1. */
  readonly controlOutline: string;
  /** The empty part of a bar or a slider. */
  readonly track: string;

  /** For the runner's header and footer, where a project's background is too strong to read on. */
  readonly bars?: Palette;
}
