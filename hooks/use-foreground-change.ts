import { useEffect, useEffectEvent, useState } from "react";
import { AppState } from "react-native";

import { createSignal } from "@/utils/signal";

import { useSignal } from "./use-signal";

/** Counts iOS's "inactive" as away: a call or the app switcher then covers the screen. */
export function useForegroundChange(listener: (inFront: boolean) => void): void {
  const notify = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => notify(state === "active"));
    return () => subscription.remove();
  }, []);
}

export function useInFront(): boolean {
  // A signal renders at once. Plain state might wait until the system has suspended the app.
  const [inFront] = useState(() => createSignal(true));
  useForegroundChange(inFront.set);
  return useSignal(inFront);
}
