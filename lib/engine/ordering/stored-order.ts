/** Which items of a list were shown, and in which order. */
export type StoredOrder = readonly string[];
