/** A value that changes outside React, in the shape that `useSyncExternalStore` reads. */
export interface Signal<T> {
  readonly get: () => T;
  readonly subscribe: (listener: () => void) => () => void;
}

export function createSignal<T>(initial: T): Signal<T> & { readonly set: (next: T) => void } {
  const listeners = new Set<() => void>();
  let value = initial;
  return {
    get: () => value,
    set(next) {
      value = next;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** A plain value read from a signal. Those who show it redraw only when it changes. */
export function mapSignal<T, Read extends string | number | boolean>(
  source: Signal<T>,
  read: (value: T) => Read,
): Signal<Read> {
  return { subscribe: source.subscribe, get: () => read(source.get()) };
}
