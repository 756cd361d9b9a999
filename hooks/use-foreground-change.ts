import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/** Counts iOS's "inactive" as away: a call or the app switcher then covers the screen. */
export function useForegroundChange(listener: (inFront: boolean) => void): void {
  const notify = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => notify(state === "active"));
    return () => subscription.remove();
  }, []);
}
