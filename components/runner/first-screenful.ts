import { target } from "@/constants/tokens";
import type { QuestionView } from "@/lib/engine";

/** A heading of one line, and the gaps around it. */
const LEAST_FRAME_HEIGHT = 86;

/** The questions that can reach into a screen of this height, with each as low as a list can be. */
export function firstScreenful(questions: readonly QuestionView[], height: number) {
  let top = 0;
  return questions.filter(({ options }) => {
    const inSight = top < height;
    top += LEAST_FRAME_HEIGHT + Math.max(1, options.length) * target.option;
    return inSight;
  });
}
