import { useEffect, useRef } from "react";
import type { View } from "react-native";

import { usePageControls } from "@/components/survey/page-controls";

/** A ref for a player or a recorder, which is scrolled wholly into view when it starts. */
export function useReveal(running: boolean) {
  const { reveal } = usePageControls();
  const view = useRef<View>(null);
  useEffect(() => {
    if (running) reveal(view.current);
  }, [running, reveal]);
  return view;
}
