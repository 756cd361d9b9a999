import { Slider, type SliderProps } from "@/components/gestures/slider";
import { usePhrases } from "@/contexts/survey-context";
import type { ParamsOf } from "@/lib/engine";
import { withSliderStep } from "@/lib/engine/question-types/stimuli/rating-scale";

export const SLIDER_HEIGHT = 100;

interface RatingSliderProps extends Pick<
  SliderProps,
  "value" | "onChange" | "onSlide" | "disabled"
> {
  readonly scale: ParamsOf<"video_rating" | "rotate360">;
}

export function RatingSlider({ scale, ...slider }: RatingSliderProps) {
  const phrases = usePhrases();
  return (
    <Slider
      {...withSliderStep(scale)}
      {...slider}
      label={phrases("yourRating")}
      untouchedText={phrases("notRatedYet")}
    />
  );
}
