import { usePhrases } from "@/components/survey/survey-context";
import { Notice } from "@/components/ui";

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
