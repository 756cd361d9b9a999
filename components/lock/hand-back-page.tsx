import { EmptyState } from "@/components/ui";
import { useSignal } from "@/hooks/use-signal";
import { createPhrases } from "@/lib/engine";
import { appLocale } from "@/utils/app-language";

import { LockedPage } from "./locked-page";

/** After a restart, when the interview that was handed over has ended or was never begun. */
export function HandBackPage() {
  const phrases = createPhrases({}, useSignal(appLocale).language);
  return (
    <LockedPage>
      <EmptyState
        icon="hand-left-outline"
        title={phrases("thankYou")}
        message={phrases("handBack")}
      />
    </LockedPage>
  );
}
