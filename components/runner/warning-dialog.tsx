import { useState } from "react";

import { ConfirmDialog, Notice } from "@/components/ui";
import { usePhrases } from "@/contexts/survey-context";

import { useLive, type LiveProps } from "./use-live";

const WORDING = {
  check: { title: "warningTitle", confirm: "warningConfirm" },
  ending: { title: "endingTitle", confirm: "endingConfirm" },
  audit: { title: "auditWithdrawTitle", confirm: "auditWithdraw" },
  retyped: { title: "retypedTitle", confirm: "retypedKeep" },
} as const;

/** What Next asks before it goes on. */
export function WarningDialog({ live }: LiveProps) {
  const phrases = usePhrases();
  const warnings = useLive(live, (state) => state.warnings);
  // The words stay while the dialog fades out.
  const [shown, setShown] = useState(warnings);
  if (warnings && warnings !== shown) setShown(warnings);

  const about = shown?.about;
  const { title, confirm } = WORDING[about ?? "check"];
  const askAgain = { label: phrases("retypedAskAgain"), onPress: () => live.settleRetyped(false) };

  return (
    <ConfirmDialog
      visible={warnings !== null}
      title={phrases(title)}
      confirmLabel={phrases(confirm)}
      cancelLabel={phrases("warningCancel")}
      destructive={about === "ending" || about === "audit"}
      alternative={about === "retyped" ? askAgain : undefined}
      onConfirm={about === "retyped" ? () => live.settleRetyped(true) : live.confirmWarnings}
      onCancel={live.dismissWarnings}
    >
      {shown?.warnings.map((warning, index) => (
        <Notice key={index} tone="warning" message={warning} />
      ))}
    </ConfirmDialog>
  );
}
