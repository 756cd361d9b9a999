import { renderHook } from "@testing-library/react-native";

import { FilmShapesContext } from "@/contexts/survey-context";
import { filmShapesByUri } from "@/lib/services/interview/open-files";

import { useVideoPlayback } from "../use-video-playback";

test("a film's stage has the shape that publishing measured", () => {
  const uri = "file:///stimuli/a1.mp4";
  const shapes = filmShapesByUri({ filmShapes: { "upright.mp4": 9 / 16 } }, { "upright.mp4": uri });
  const wrapper = ({ children }) => (
    <FilmShapesContext value={shapes}>{children}</FilmShapesContext>
  );

  expect(renderHook(() => useVideoPlayback(uri), { wrapper }).result.current.aspectRatio).toBe(
    9 / 16,
  );
});
