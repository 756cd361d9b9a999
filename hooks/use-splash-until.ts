import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect } from "react";

// Before the first render, or the splash would already have gone.
void preventAutoHideAsync();

export function useSplashUntil(ready: boolean): void {
  useEffect(() => {
    if (ready) hide();
  }, [ready]);
}
