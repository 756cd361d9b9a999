import type { DeviceCore } from "@/lib/device/device.types";
import type { Fix } from "@/lib/device/locator.types";
import { askIfNeeded } from "@/lib/device/permission";
import {
  fixOf,
  type InterviewLocation,
  type NoLocationReason,
  type StoredFix,
} from "@/lib/protocol/evidence";
import { createSignal, type Signal } from "@/utils/signal";

import { watchLocation } from "./watch-location";

/** With no network a first fix can take minutes. One from further away in time is not stored. */
const FURTHEST_FIX_MS = 5 * 60_000;
/** How fast a fix loses its worth, since people move. */
const DRIFT_M_PER_SECOND = 0.5;

interface LocationLogOptions {
  readonly device: Pick<DeviceCore, "locator" | "clock">;
  readonly startedAt: number;
  readonly stored: InterviewLocation | undefined;
}

const msFrom = (moment: number, fix: StoredFix) => Math.abs(Date.parse(fix.at) - moment);

/** The fix that says best where the device was at this moment. */
function bestFor(moment: number, ...fixes: (StoredFix | undefined)[]) {
  const errorM = (fix: StoredFix) =>
    fix.accuracyM + (msFrom(moment, fix) / 1000) * DRIFT_M_PER_SECOND;
  return fixes
    .flatMap((fix) => (fix && msFrom(moment, fix) <= FURTHEST_FIX_MS ? fix : []))
    .sort((a, b) => errorM(a) - errorM(b))[0];
}

/** Keeps the best fix for an interview's start and for its end. Nothing ever waits for one. */
export function createLocationLog({ device, startedAt, stored }: LocationLogOptions) {
  const start = createSignal(fixOf(stored?.start));
  let latest = fixOf(stored?.end);
  let reason: NoLocationReason = "no_fix";
  let startReason = stored && "missing" in stored.start ? stored.start.missing : reason;
  let stopWatching: (() => void) | null = null;
  let asked = false;

  function onFix(found: Fix) {
    const fix = { ...found, at: new Date(found.at).toISOString() };
    latest = bestFor(found.at, fix, latest);
    const best = bestFor(startedAt, start.get(), fix);
    if (best !== start.get()) start.set(best);
  }

  function onWaiting(newReason: NoLocationReason) {
    reason = newReason;
    if (device.clock.now() - startedAt <= FURTHEST_FIX_MS) startReason = reason;
    if (reason !== "denied" || asked) return;
    asked = true;
    void askIfNeeded(device.locator.permission).then(
      (granted) => granted && stopWatching && watch(),
    );
  }

  function watch() {
    stopWatching?.();
    stopWatching = watchLocation(device, { onFix, onWaiting });
  }

  return {
    /** Where the interview began. It changes whenever a better fix arrives. */
    start: start as Signal<StoredFix | undefined>,

    setWatching(watching: boolean) {
      if (watching && !stopWatching) watch();
      if (watching) return;
      stopWatching?.();
      stopWatching = null;
    },

    /** The location as it would be stored if the interview ended now. */
    read: (): InterviewLocation => ({
      start: start.get() ?? { missing: startReason },
      end: bestFor(device.clock.now(), latest) ?? { missing: reason },
    }),
  };
}
