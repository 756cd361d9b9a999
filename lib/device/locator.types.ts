import type { Permission } from "./permission";

/** One position, as the device measured it. */
export interface Fix {
  readonly latitude: number;
  readonly longitude: number;
  /** The radius in which the device probably is. */
  readonly accuracyM: number;
  /** An app made this position up. Only Android can tell. */
  readonly mocked: boolean;
  /** Milliseconds since 1970. */
  readonly at: number;
}

export interface Locator {
  readonly permission: Permission;
  /** Whether location is switched on for the whole device. */
  isSwitchedOn(): Promise<boolean>;
  /** Reports fixes until it is stopped. It may report none, and the first may be an old one. */
  watch(listener: (fix: Fix) => void): Promise<() => void>;
}
