import { useSyncExternalStore } from "react";

import type { LiveInterview } from "@/lib/services/interview/live-interview";
import type { LiveState } from "@/lib/services/interview/live-interview.types";

export interface LiveProps {
  readonly live: LiveInterview;
}

/** One part of the interview's state. The caller redraws only when that part changes. */
export function useLive<Part>(live: LiveInterview, pick: (state: LiveState) => Part): Part {
  return useSyncExternalStore(live.state.subscribe, () => pick(live.state.get()));
}
