import { createContext } from "react";

/** iOS cannot present two sibling modals at once, so they take turns. */
interface ModalQueue {
  /** `path` lists the watched areas that the modal belongs to. */
  join(id: string, path: readonly string[]): void;
  leave(id: string): void;
  first(): string | undefined;
  /** Whether a modal from outside that area is open. An enlarged leaflet is still being seen. */
  covers(area: string | undefined): boolean;
  subscribe(listener: () => void): () => void;
}

export function createModalQueue(): ModalQueue {
  const waiting = new Map<string, readonly string[]>();
  const listeners = new Set<() => void>();
  const notify = () => listeners.forEach((listener) => listener());
  return {
    join(id, path) {
      waiting.set(id, path);
      notify();
    },
    leave(id) {
      if (waiting.delete(id)) notify();
    },
    first: () => [...waiting.keys()][0],
    covers: (area) => [...waiting.values()].some((path) => !area || !path.includes(area)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Each modal gives its children a queue of their own: a nested modal may show on top of it. */
export const ModalQueueContext = createContext(createModalQueue());
