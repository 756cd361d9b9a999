import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage";
import type { ComponentType, ReactNode } from "react";

import type { Camera } from "./camera.types";
import type { FileStore } from "./file-store.types";
import type { Locator } from "./locator.types";
import type { Microphone } from "./microphone.types";

export type KeyValueStore = Pick<
  AsyncStorageStatic,
  "getItem" | "setItem" | "removeItem" | "getAllKeys"
>;

/** A hint only: a login page counts as connected, so always try the request. */
export interface Connectivity {
  /**
   * Calls back with the present state and on every change. Returns a function that stops watching.
   */
  watch(listener: (online: boolean) => void): () => void;
}

export interface Clock {
  /** Milliseconds since 1970. The device's user can change this clock. */
  now(): number;
  /** Milliseconds that only ever go forward, for durations. */
  monotonic(): number;
}

/** The part of a device that services need. Tests in Node provide only this. */
export interface DeviceCore {
  readonly store: KeyValueStore;
  /** The system's keychain, for short values that may be lost. Keys hold letters, digits and "-". */
  readonly secrets: Omit<KeyValueStore, "getAllKeys">;
  readonly files: FileStore;
  readonly connectivity: Connectivity;
  readonly clock: Clock;
  readonly microphone: Microphone;
  readonly locator: Locator;
  readonly appVersion: string;
  /** The system's id for this device. It may be missing or change. */
  systemId(): Promise<string | null>;
  randomId(): string;
}

/** Days are "2027-03-28". */
export interface DatePickerProps {
  /** Values and limits are written as `2027-03-28`, or as `14:05`. */
  readonly mode: "date" | "time";
  readonly label: string;
  readonly value: string | null;
  readonly min?: string;
  readonly max?: string;
  readonly accentColor: string;
  readonly dark: boolean;
  readonly onPick: (value: string) => void;
  /** Drawn under a picker that has no confirming button of its own. */
  readonly renderConfirm: (highlighted: string) => ReactNode;
  /** The picker has gone away by itself, as Android's dialog does. */
  readonly onClose: () => void;
}

export interface Device extends DeviceCore {
  readonly camera: Camera;
  /** The picker is open for as long as it is mounted. */
  readonly DatePicker: ComponentType<DatePickerProps>;
  openSettings(): Promise<void>;
  /** Starts the app again, with new native modules. */
  restart(): Promise<void>;
}
