import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect, useId } from "react";

/** The system may refuse, as in battery saver mode. What is running then simply goes on. */
export function useStayAwake(awake: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!awake) return;
    const activated = activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void activated.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  }, [awake, tag]);
}
