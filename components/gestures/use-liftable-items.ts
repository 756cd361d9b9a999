import { startTransition, useCallback, useState } from "react";

/** The items that have a draggable now. One item can have two, in the tray and on the board. */
export function useLiftableItems() {
  const [entries, setEntries] = useState<readonly { item: string }[]>([]);
  const addItem = useCallback((item: string) => {
    const entry = { item };
    // This runs in a transition, so that the question is drawn before its copies.
    startTransition(() => setEntries((all) => [...all, entry]));
    return () => startTransition(() => setEntries((all) => all.filter((each) => each !== entry)));
  }, []);
  return { items: [...new Set(entries.map(({ item }) => item))], addItem };
}
