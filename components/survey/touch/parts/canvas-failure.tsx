import { Notice } from "@/components/ui";
import { usePhrases } from "@/contexts/survey-context";
import type { MissingReason } from "@/lib/engine";

interface CanvasFailureProps {
  readonly missing: MissingReason | null;
  readonly setMissing: (reason: MissingReason) => void;
}

/** Marks on a picture that failed to load would mean nothing, so the question is skipped instead. */
export function CanvasFailure({ missing, setMissing }: CanvasFailureProps) {
  const phrases = usePhrases();
  const skip = { label: phrases("skipCanvas"), onPress: () => setMissing("unplayable") };
  return (
    <Notice
      tone="warning"
      icon="image-outline"
      title={missing ? phrases("pictureUnavailable") : undefined}
      message={phrases(missing ? "canvasSkipped" : "pictureUnavailable")}
      action={missing ? undefined : skip}
    />
  );
}
