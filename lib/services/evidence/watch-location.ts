import type { DeviceCore } from "@/lib/device/device.types";
import type { Fix } from "@/lib/device/locator.types";
import type { NoLocationReason } from "@/lib/protocol/evidence";

/** A watch may begin with the last position that the device knew, from anywhere. */
const CACHED_FIXES_MS = 5000;
const OLDEST_FIX_MS = 30_000;

interface LocationListener {
  /** Its time is by the device's clock, like every other time of an interview. */
  onFix(fix: Fix): void;
  /** Says why no fix has come so far. `no_fix` means that the device is searching. */
  onWaiting(reason: NoLocationReason): void;
}

const rounded = (value: number, decimals: number) => Number(value.toFixed(decimals));

/** Reports fresh fixes, and never prompts. Returns the way to stop, which the background needs. */
export function watchLocation(
  { locator, clock }: Pick<DeviceCore, "locator" | "clock">,
  { onFix, onWaiting }: LocationListener,
): () => void {
  const startedAt = clock.monotonic();
  let stopped = false;
  let stopWatch: (() => void) | undefined;

  function report({ latitude, longitude, accuracyM, mocked, at }: Fix) {
    // Later fixes are trusted whatever time they carry, because the device's clock may be wrong.
    const mayBeCached = clock.monotonic() - startedAt < CACHED_FIXES_MS;
    if (stopped || (mayBeCached && clock.now() - at > OLDEST_FIX_MS)) return;
    onFix({
      latitude: rounded(latitude, 6),
      longitude: rounded(longitude, 6),
      accuracyM: Math.ceil(accuracyM),
      mocked,
      at: clock.now(),
    });
  }

  async function start(): Promise<NoLocationReason> {
    if (!(await locator.permission.isGranted())) return "denied";
    // It watches even while location is off, so that switching it on is enough.
    stopWatch = await locator.watch(report).catch(() => undefined);
    if (stopped) stopWatch?.();
    return (await locator.isSwitchedOn()) ? "no_fix" : "switched_off";
  }

  void start()
    .catch(() => "no_fix" as const)
    .then((reason) => stopped || onWaiting(reason));

  return () => {
    stopped = true;
    stopWatch?.();
  };
}
