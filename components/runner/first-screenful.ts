import { areRowsCompact } from "@/components/survey/option-row";
import { space, target } from "@/constants/tokens";
import type { QuestionView } from "@/lib/engine";

/** Estimated heights, including the gaps around a question and a heading of one line. */
const HEIGHT = { frame: 70, requiredMark: 26 };

/**
 * Estimates which questions reach into a screen of this height. One that is missed is drawn a frame
 * later.
 */
export function firstScreenful(questions: readonly QuestionView[], height: number) {
  let top: number = space.xl;
  return questions.filter(({ options, required }, index) => {
    const inSight = index === 0 || top < height;
    top += HEIGHT.frame + (required ? HEIGHT.requiredMark : 0);
    const row = areRowsCompact(options.length, height) ? target.min : target.option;
    top += Math.max(1, options.length) * (row + space.sm);
    return inSight;
  });
}
