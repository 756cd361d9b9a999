import { useState } from "react";

import { ConfirmDialog, Notice } from "@/components/ui";
import { usePhrases } from "@/contexts/survey-context";

import { useLive, type LiveProps } from "./use-live";

export function WarningDialog({ live }: LiveProps) {
  const phrases = usePhrases();
  const warnings = useLive(live, (state) => state.warnings);
  // The words stay while the dialog fades out.
  const [shown, setShown] = useState(warnings);
  if (warnings && warnings !== shown) setShown(warnings);

  return (
    <ConfirmDialog
      visible={warnings !== null}
      title={phrases("warningTitle")}
      confirmLabel={phrases("warningConfirm")}
      cancelLabel={phrases("warningCancel")}
      onConfirm={live.confirmWarnings}
      onCancel={live.dismissWarnings}
    >
      {shown?.map((warning, index) => (
        <Notice key={index} tone="warning" message={warning} />
      ))}
    </ConfirmDialog>
  );
}
