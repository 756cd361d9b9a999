import { use, useSyncExternalStore } from "react";

import { WatchedAreaContext } from "@/contexts/watched-area-context";
import { useInFront } from "@/hooks/use-foreground-change";

import { ModalQueueContext } from "./modal-queue";

/**
 * Whether the app is in front, no overlay lies over the caller, and its stimulus is scrolled into
 * view. Whatever plays or measures time runs only while this holds.
 */
export function useCanBeSeen(): boolean {
  const { path, inView } = use(WatchedAreaContext);
  const overlays = use(ModalQueueContext);
  const covered = useSyncExternalStore(overlays.subscribe, () => overlays.covers(path.at(-1)));
  return useInFront() && inView && !covered;
}
