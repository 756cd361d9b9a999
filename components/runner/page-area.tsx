import { useEffect, useRef, type ReactNode } from "react";

import { useCanBeSeen } from "@/components/ui";
import { WatchedAreaContext } from "@/contexts/watched-area-context";
import { useInFront } from "@/hooks/use-foreground-change";

import { useLive, type LiveProps } from "./use-live";

const PAGE = { path: ["page"], inView: true };

/** Sheets that a question opens belong to the page. Those of the header and the footer hide it. */
export function PageArea({ live, children }: LiveProps & { readonly children: ReactNode }) {
  return (
    <WatchedAreaContext value={PAGE}>
      {children}
      <ClockStop live={live} />
    </WatchedAreaContext>
  );
}

/** Time away from the app never counts. A page with a time limit also waits behind a dialog. */
function ClockStop({ live }: LiveProps) {
  const timed = useLive(live, ({ page }) => page.timed);
  const seen = useCanBeSeen();
  const inFront = useInFront();
  const runs = timed ? seen : inFront;
  const ran = useRef(true);
  useEffect(() => {
    if (runs !== ran.current) live.setInFront(runs);
    ran.current = runs;
  }, [live, runs]);
  return null;
}
