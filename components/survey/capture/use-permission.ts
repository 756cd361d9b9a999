import { useEffect, useState } from "react";

import { useForegroundChange } from "@/hooks/use-foreground-change";
import { askIfNeeded, type Permission } from "@/lib/device/permission";

/** Asks when the question opens, and looks again, without asking, on each return to the app. */
export function usePermission(permission: Permission) {
  const [denied, setDenied] = useState(false);

  useEffect(() => {
    void askIfNeeded(permission).then((granted) => setDenied(!granted));
  }, [permission]);

  const recheck = async () => setDenied(!(await permission.isGranted().catch(() => false)));
  useForegroundChange((inFront) => inFront && void recheck());

  return { denied, recheck };
}
