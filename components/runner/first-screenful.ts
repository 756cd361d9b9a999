import { areRowsCompact } from "@/components/survey/option-row";
import { space, target } from "@/constants/tokens";
import type { QuestionView } from "@/lib/engine";

/** The heading has one line. Each includes the gap under it. */
const HEIGHT = { heading: 44, requiredMark: 26 };

/**
 * For each question that should reach into a screen of this height, how many of its options do.
 * What is missed comes a frame late.
 */
export function firstScreenful(
  questions: readonly Pick<QuestionView, "options" | "required">[],
  height: number,
  textBeside: boolean,
): number[] {
  const optionCounts: number[] = [];
  let top = 0;
  for (const { options, required } of questions) {
    if (!textBeside) top += HEIGHT.heading + (required ? HEIGHT.requiredMark : 0);
    const row = (areRowsCompact(options.length, height) ? target.min : target.option) + space.sm;
    optionCounts.push(Math.max(0, Math.ceil((height - top) / row)));
    top += Math.max(1, options.length) * row - space.sm + space.xxl;
    if (top >= height) break;
  }
  return optionCounts;
}
