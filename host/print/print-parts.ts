import type { BlockPart, PagePart, Part } from "@/lib/engine/questionnaire/outline";

import type { Content } from "./design";
import type { Layout } from "./layout.types";
import { labelInWords } from "./plain-words";
import { printOptions } from "./print-options";
import { printQuestion } from "./print-question";
import { printAside, printStimuli, richRuns } from "./print-texts";
import { blockRules, rulesOnArriving, rulesOnLeaving, sentences } from "./rules-in-words";

function printPage(layout: Layout, { page, first }: PagePart): Content[] {
  const { design, say } = layout;
  const heading = sentences(
    say("page", { number: first + 1 }),
    page.title && labelInWords(layout, page.title),
  );
  return [
    design.paragraph(` ${heading.join(" · ")}`, { heading: "Heading2" }),
    ...design.rules(rulesOnArriving(layout, page)),
    ...printAside(layout, "instruction", page.instruction),
    ...(page.text
      ? [design.paragraph(richRuns(layout, page.text), { keepNext: Boolean(page.mediaRefs) })]
      : []),
    ...printStimuli(layout, page.mediaRefs),
    ...page.questions.flatMap((question) => printQuestion(layout, question)),
    ...design.rules(rulesOnLeaving(layout, page), false),
    ...printAside(layout, "closing", page.closingText, false),
  ];
}

function printBlock(layout: Layout, { block, parts }: BlockPart): Content[] {
  const { design, say, questionnaire } = layout;
  const { id: name, loop } = block;
  const items = loop?.over
    ? questionnaire.candidates.rounds(loop).filter(({ fromLoop }) => !fromLoop)
    : [];
  return [
    design.paragraph(say("block", { name }), { heading: "Heading1" }),
    ...design.rules(blockRules(layout, block)),
    ...printOptions(layout, items),
    ...[loop?.title, loop?.text].flatMap((text) =>
      text ? [design.paragraph(richRuns(layout, text))] : [],
    ),
    ...printAside(layout, "instruction", loop?.instruction),
    ...printParts(layout, parts),
    design.paragraph(design.accent(say("blockEnd", { name }), true), { spacing: { before: 200 } }),
  ];
}

export const printParts = (layout: Layout, parts: readonly Part[]): Content[] =>
  parts.flatMap((part) =>
    part.kind === "page" ? printPage(layout, part) : printBlock(layout, part),
  );
