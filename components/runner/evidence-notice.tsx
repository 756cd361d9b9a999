import { useEffect } from "react";
import { StyleSheet } from "react-native";

import { ConfirmDialog, Icon, Text, Touchable } from "@/components/ui";
import { iconSize, space, target } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useForegroundChange } from "@/hooks/use-foreground-change";
import { useSignal } from "@/hooks/use-signal";
import type { AudioAudit } from "@/lib/services/evidence/audio-audit";
import type { Evidence } from "@/lib/services/evidence/evidence";

import { useBarColors } from "./bar-colors";
import type { LiveProps } from "./use-live";

/** Collects the location and the audit while it is mounted, and says that the audit may run. */
export function EvidenceNotice({ evidence, live }: LiveProps & { readonly evidence: Evidence }) {
  useEffect(() => evidence.start(), [evidence]);
  useForegroundChange(evidence.setInFront);
  return evidence.audit && <AuditNotice audit={evidence.audit} live={live} />;
}

/** It looks the same whether or not this interview is recorded. A tap offers to withdraw consent. */
function AuditNotice({ audit, live }: LiveProps & { readonly audit: AudioAudit }) {
  const phrases = usePhrases();
  const colors = useBarColors();
  const consent = useSignal(audit.consent);
  // A page that turns by itself must wait for the answer to the dialog.
  useEffect(
    () => (consent === "withdrawing" ? live.beforeLeaving(() => "stay") : undefined),
    [consent, live],
  );

  return (
    <>
      {consent !== "none" && (
        <Touchable onPress={() => audit.askToWithdraw()} style={styles.notice}>
          <Icon name="mic-outline" size={iconSize.small} color={colors.textMuted} />
          <Text variant="pill" muted maxFontSizeMultiplier={1.3} style={styles.words}>
            {phrases("auditNotice")}
          </Text>
        </Touchable>
      )}
      <ConfirmDialog
        visible={consent === "withdrawing"}
        icon="mic-off-outline"
        destructive
        title={phrases("auditWithdrawTitle")}
        message={phrases("auditWithdrawMessage")}
        confirmLabel={phrases("auditWithdraw")}
        cancelLabel={phrases("auditKeepConsent")}
        onConfirm={audit.confirmWithdrawal}
        onCancel={audit.cancelWithdrawal}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xxs,
    minHeight: target.min,
    paddingEnd: space.xs,
  },
  words: { maxWidth: 84 },
});
