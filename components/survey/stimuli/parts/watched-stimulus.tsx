import { use, useEffect, useEffectEvent, useId, useState, type ReactNode } from "react";
import type { View } from "react-native";

import { usePageControls } from "@/contexts/page-controls-context";
import { WatchedAreaContext } from "@/contexts/watched-area-context";
import { useInterval } from "@/hooks/use-interval";

/** No event tells that a view was pushed out of sight by one above it, so this is polled. */
const LOOK_EVERY_MS = 200;

/** Tells `useCanBeSeen` whether the picture of the stimulus inside is scrolled into view. */
export function WatchedStimulus({ children }: { readonly children: ReactNode }) {
  const id = useId();
  const outer = use(WatchedAreaContext);
  const page = usePageControls();
  const [picture, setPicture] = useState<View | null>(null);
  const [inView, setInView] = useState(false);

  const look = () => void page.isInView(picture).then(setInView);
  const lookNow = useEffectEvent(look);
  useEffect(() => lookNow(), [picture]);
  useInterval(look, picture && LOOK_EVERY_MS);

  const area = {
    path: [...outer.path, id],
    inView,
    pictureRef: setPicture,
    reveal: () => page.reveal(picture),
  };
  return <WatchedAreaContext value={area}>{children}</WatchedAreaContext>;
}

/** A ref for the view that shows the stimulus. Without one, it counts as in view. */
export const usePictureRef = () => use(WatchedAreaContext).pictureRef;
