import { useEffect, useState } from "react";

import { useForegroundChange } from "@/hooks/use-foreground-change";
import { askIfNeeded, type Permission } from "@/lib/device/permission";

/** Asks when the question opens, and looks again, without asking, on each return to the app. */
export function usePermission(permission: Permission) {
  const [granted, setGranted] = useState<boolean>();

  useEffect(() => {
    void askIfNeeded(permission).then(setGranted);
  }, [permission]);

  const recheck = async () => setGranted(await permission.isGranted().catch(() => false));
  useForegroundChange((inFront) => inFront && void recheck());

  return { granted: granted === true, denied: granted === false, recheck };
}
