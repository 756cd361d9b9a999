import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

import { useDevice } from "@/contexts/device-context";
import type { Fix } from "@/lib/device/locator.types";
import { askIfNeeded } from "@/lib/device/permission";
import { distanceM } from "@/lib/protocol/assignment";
import type { NoLocationReason } from "@/lib/protocol/evidence";
import { watchLocation } from "@/lib/services/evidence/watch-location";

import { useInFront } from "./use-foreground-change";

/** A smaller step is ignored, so that a list ordered by distance holds still under the finger. */
const LEAST_STEP_M = 25;

const differs = (a: Fix, b: Fix) =>
  distanceM(a, b) + Math.abs(a.accuracyM - b.accuracyM) >= LEAST_STEP_M;

/** Where the device is, for as long as the screen is in front. Nothing is stored. */
export function usePosition(wanted: boolean) {
  const device = useDevice();
  const inFront = useInFront();
  const [fix, setFix] = useState<Fix>();
  const [reason, setReason] = useState<NoLocationReason>("no_fix");
  // A new object starts the watch again, once the permission has been asked for.
  const [sensors, setSensors] = useState(device);

  useFocusEffect(
    useCallback(() => {
      if (!wanted || !inFront) return undefined;
      const stop = watchLocation(sensors, {
        onFix: (found) => setFix((last) => (!last || differs(last, found) ? found : last)),
        onWaiting: setReason,
      });
      return () => {
        stop();
        setFix(undefined);
      };
    }, [sensors, wanted, inFront]),
  );

  async function askPermission() {
    if (reason === "denied" && (await askIfNeeded(device.locator.permission)))
      setSensors({ ...device });
  }
  return { fix, reason, askPermission };
}
