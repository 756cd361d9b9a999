import { useState } from "react";

import { haptics, showToast } from "@/components/ui";
import { lockWording } from "@/constants/wording/lock";
import { useServices } from "@/contexts/services-context";
import type { Lock } from "@/lib/db/lock.repository";

/** Locks the device. The first time, `pinSheet` opens a `ChoosePinSheet` before that. */
export function useLocking(lock: Lock, onLocked?: () => void) {
  const services = useServices();
  const [choosing, setChoosing] = useState(false);

  function engage() {
    services
      .account()
      .lock.engage(lock)
      .then(
        () => {
          haptics.success();
          onLocked?.();
        },
        () => showToast(lockWording.notLocked, "danger"),
      );
  }

  return {
    lockDevice: () => (services.account().lock.state.get().hasPin ? engage() : setChoosing(true)),
    pinSheet: { visible: choosing, onClose: () => setChoosing(false), onChosen: engage },
  };
}
