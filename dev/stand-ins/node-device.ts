import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import type { DeviceCore } from "@/lib/device/device.types";
import { systemClock } from "@/lib/device/system-clock";
import manifest from "@/package.json";

import { type MemoryStore, memoryStore } from "./memory-store";
import { nodeFileStore } from "./node-file-store";
import { nodeLocator, nodeMicrophone } from "./node-sensors";

interface NodeDevice extends DeviceCore {
  readonly store: MemoryStore;
  /** The temp folder behind `files`. */
  readonly folder: string;
  /** Changes only the hint that `connectivity` gives, not the network. */
  setOnline(online: boolean): void;
  dispose(): void;
}

/** A device for services that run in Node: tests, the soak and benchmarks. */
export function nodeDevice(): NodeDevice {
  const folder = mkdtempSync(path.join(tmpdir(), "fieldlark-device-"));
  const listeners = new Set<(online: boolean) => void>();
  const files = nodeFileStore(folder);
  let online = true;
  return {
    store: memoryStore(),
    secrets: memoryStore(),
    files,
    microphone: nodeMicrophone(files),
    locator: nodeLocator(),
    connectivity: {
      watch(listener) {
        listeners.add(listener);
        listener(online);
        return () => void listeners.delete(listener);
      },
    },
    clock: systemClock,
    appVersion: manifest.version,
    systemId: async () => null,
    randomId: randomUUID,
    folder,
    setOnline(next) {
      online = next;
      listeners.forEach((listener) => listener(next));
    },
    dispose: () => rmSync(folder, { recursive: true, force: true }),
  };
}
