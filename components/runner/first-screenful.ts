import { space, target } from "@/constants/tokens";
import type { QuestionView } from "@/lib/engine";

/** With the gaps around them, and a heading of one line. */
const HEIGHT = { frame: 76, requiredMark: 26, option: target.min + space.sm };

/** The questions that should reach into a screen of this height. One that is missed comes a frame late. */
export function firstScreenful(questions: readonly QuestionView[], height: number) {
  let top: number = space.xl;
  return questions.filter(({ options, required }, index) => {
    const inSight = index === 0 || top < height;
    top += HEIGHT.frame + (required ? HEIGHT.requiredMark : 0);
    top += Math.max(1, options.length) * HEIGHT.option;
    return inSight;
  });
}
