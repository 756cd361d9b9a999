/** For what follows a finger: a browser then moves it as a layer, and repaints nothing under it. */
export const OWN_LAYER = { backfaceVisibility: "hidden" } as const;
