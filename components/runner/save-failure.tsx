import { Notice } from "@/components/ui";
import { usePhrases } from "@/contexts/survey-context";

import { useLive, type LiveProps } from "./use-live";

export function SaveFailure({ live }: LiveProps) {
  const phrases = usePhrases();
  if (!useLive(live, (state) => state.saveFailed)) return null;
  return (
    <Notice
      tone="danger"
      title={phrases("saveFailedTitle")}
      message={phrases("saveFailedMessage")}
      action={{ label: phrases("saveAgain"), onPress: live.saved }}
    />
  );
}
