import { useEffect, useRef } from "react";
import type { View } from "react-native";

import { usePageControls } from "@/contexts/page-controls-context";
import { useRoom } from "@/contexts/survey-context";

/** A ref for a player or a recorder, which is scrolled wholly into view on starting and turning. */
export function useReveal(running: boolean) {
  const { reveal } = usePageControls();
  const { height } = useRoom();
  const view = useRef<View>(null);
  useEffect(() => {
    if (running) reveal(view.current);
  }, [running, reveal, height]);
  return view;
}
