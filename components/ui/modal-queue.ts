import { createContext } from "react";

/** iOS cannot present two sibling modals at once, so they take turns. */
interface ModalQueue {
  join(id: string): void;
  leave(id: string): void;
  first(): string | undefined;
  subscribe(listener: () => void): () => void;
}

export function createModalQueue(): ModalQueue {
  const waiting = new Set<string>();
  const listeners = new Set<() => void>();
  const notify = () => listeners.forEach((listener) => listener());
  return {
    join(id) {
      waiting.add(id);
      notify();
    },
    leave(id) {
      if (waiting.delete(id)) notify();
    },
    first: () => [...waiting][0],
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Each modal gives its children a queue of their own: a nested modal may show on top of it. */
export const ModalQueueContext = createContext(createModalQueue());
