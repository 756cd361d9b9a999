import type { DeviceCore } from "@/lib/device/device.types";

/** A network that has just connected needs a moment before it carries requests. */
export const SETTLE_MS = 1000;

interface BackOffOptions {
  /** The wait after that many failed tries in a row. Infinity waits for the next connection. */
  readonly waitAfter: (failures: number) => number;
  readonly device: Pick<DeviceCore, "clock" | "connectivity">;
}

/** Says when background work may try the network next. A new connection starts the count again. */
export function createBackOff({ waitAfter, device: { clock, connectivity } }: BackOffOptions) {
  let online: boolean | undefined;
  let failures = 0;
  let notBefore = 0;

  return {
    /** The time until the next try is allowed. It is Infinity while the device is offline. */
    remainingMs: () => (online ? Math.max(0, notBefore - clock.monotonic()) : Infinity),

    lengthen() {
      failures += 1;
      notBefore = clock.monotonic() + waitAfter(failures);
    },

    reset() {
      failures = 0;
    },

    /** Follows the connection until the returned function is called. */
    watch: (onChange: (change: { readonly reconnected: boolean }) => void) =>
      connectivity.watch((connected) => {
        if (connected === online) return;
        const reconnected = online === false;
        online = connected;
        if (connected) [failures, notBefore] = [0, clock.monotonic() + SETTLE_MS];
        onChange({ reconnected });
      }),
  };
}
