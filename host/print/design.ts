import { colord } from "colord";
import {
  BorderStyle,
  Paragraph,
  Table,
  TableCell,
  TableRow,
  TextRun,
  WidthType,
  type IParagraphOptions,
  type IRunOptions,
  type IStylesOptions,
  type ParagraphChild,
} from "docx";

import type { Theme } from "@/lib/engine";
import { isRightToLeft } from "@/lib/engine/text/languages";

/** The width between the margins of an A4 page, in twentieths of a point. */
const TEXT_WIDTH = 9_640;
const [INK, MUTED, OUR_COLOUR] = ["1A1A2E", "4B5563", "#CC1670"];
const BRIGHTEST_TEXT = 0.4;

export type Content = Paragraph | Table;
export type Design = ReturnType<typeof createDesign>;

/** The client's colour as it is, for rules and bands, and darkened until it can be read on white. */
function coloursOf({ primaryColor = OUR_COLOUR, backgroundColor = "#fff" }: Theme) {
  const hex = (colour: ReturnType<typeof colord>) => colour.alpha(1).toHex().slice(1).toUpperCase();
  const brand = colord(primaryColor);
  let ink = brand;
  while (ink.brightness() > BRIGHTEST_TEXT) ink = ink.darken(0.05);
  const pale = (l: number) => hex(colord({ ...brand.toHsl(), l }));
  return {
    background: hex(colord(backgroundColor)),
    brand: hex(brand),
    onBrand: brand.isDark() ? "FFFFFF" : INK,
    ink: hex(ink),
    tint: pale(95),
    line: pale(85),
  };
}

export function createDesign(theme: Theme, language: string, font: string) {
  const colours = coloursOf(theme);
  const rightToLeft = isRightToLeft(language);
  const line = { style: BorderStyle.SINGLE, size: 4, color: colours.line };
  const none = { style: BorderStyle.NONE };

  const styles: IStylesOptions = {
    default: {
      document: {
        run: { font, size: 21, color: INK, language: { value: language, bidirectional: language } },
        paragraph: { spacing: { after: 80 } },
      },
      title: {
        run: { size: 48, bold: true, color: colours.ink },
        paragraph: { spacing: { before: 200, after: 60 } },
      },
      heading1: {
        run: { size: 28, bold: true, color: colours.ink },
        paragraph: { keepNext: true, spacing: { before: 400, after: 120 } },
      },
      heading2: {
        run: { size: 22, bold: true, color: colours.onBrand },
        paragraph: {
          keepNext: true,
          shading: { fill: colours.brand },
          spacing: { before: 360, after: 120, line: 320 },
        },
      },
      heading3: {
        run: { size: 23, color: INK },
        paragraph: { keepNext: true, keepLines: true, spacing: { before: 240, after: 40 } },
      },
    },
    paragraphStyles: [
      { id: "Facts", name: "Facts", run: { size: 18, color: MUTED } },
      {
        id: "Rule",
        name: "Rule",
        run: { size: 19, color: colours.ink },
        paragraph: { shading: { fill: colours.tint }, spacing: { before: 60, after: 60 } },
      },
      { id: "Cell", name: "Cell", run: { size: 19 }, paragraph: { spacing: { after: 0 } } },
    ],
  };

  /** Word refuses a whole file for one control character, and ignores a line break within a run. */
  const runs = (text: string, options: IRunOptions = {}) =>
    text
      .split("\n")
      .map(
        (piece, at) =>
          new TextRun({
            ...options,
            rightToLeft,
            text: piece.replace(/[\p{Cc}\p{Cs}\ufffe\uffff]/gu, " "),
            break: Math.min(at, 1),
          }),
      );

  const paragraph = (
    content: string | readonly ParagraphChild[],
    options: IParagraphOptions = {},
  ) =>
    new Paragraph({
      ...options,
      bidirectional: rightToLeft,
      children: typeof content === "string" ? runs(content) : content,
    });

  /** The widths are shares of the page. A short table stays on one page. */
  function table(
    shares: readonly number[],
    rows: readonly (readonly (string | readonly ParagraphChild[])[])[],
    { hasHeader = false, centredFrom = Infinity } = {},
  ) {
    const total = shares.reduce((sum, share) => sum + share, 0);
    const widths = shares.map((share) => Math.floor((TEXT_WIDTH * share) / total));
    const cellsOf = (cells: (typeof rows)[number], row: number) =>
      cells.map(
        (content, at) =>
          new TableCell({
            width: { size: widths[at] ?? 0, type: WidthType.DXA },
            verticalAlign: "center",
            shading: hasHeader && row === 0 ? { fill: colours.tint } : undefined,
            children: [
              paragraph(content, {
                style: "Cell",
                keepNext: rows.length < 15 && row < rows.length - 1,
                alignment: at >= centredFrom ? "center" : undefined,
              }),
            ],
          }),
      );
    return new Table({
      layout: "fixed",
      width: { size: TEXT_WIDTH, type: WidthType.DXA },
      columnWidths: widths,
      visuallyRightToLeft: rightToLeft,
      margins: { top: 45, bottom: 45, left: 80, right: 80 },
      borders: {
        top: line,
        bottom: line,
        insideHorizontal: line,
        left: none,
        right: none,
        insideVertical: none,
      },
      rows: rows.map(
        (cells, row) =>
          new TableRow({
            cantSplit: true,
            tableHeader: (hasHeader && row === 0) || undefined,
            children: cellsOf(cells, row),
          }),
      ),
    });
  }

  return {
    styles,
    background: colours.background,
    runs,
    paragraph,
    table,
    accent: (text: string, bold = false) => runs(text, { color: colours.ink, bold }),
    muted: (text: string) => runs(text, { color: MUTED }),
    rules: (lines: readonly string[], keepNext = true) =>
      lines.map((text) => paragraph(text, { style: "Rule", keepNext })),
  };
}
