import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { OptionRow } from "@/components/survey/option-row";
import { ConfirmDialog, TextField } from "@/components/ui";
import { space } from "@/constants/tokens";
import { usePhrases } from "@/contexts/survey-context";
import { useLayout } from "@/hooks/use-layout";
import { createPhrases, LIMITS } from "@/lib/engine";

import type { LiveProps } from "./use-live";

interface BreakOffDialogProps extends LiveProps {
  /** The project's own, in place of the usual ones. */
  readonly reasons?: readonly string[];
  readonly visible: boolean;
  readonly onClose: () => void;
}

const USUAL_REASONS = ["breakOffNoTime", "breakOffUnwilling"] as const;

// The usual reasons are stored in one language, so that an analyst can count them.
const storedPhrases = createPhrases({});

export function BreakOffDialog({ live, reasons, visible, onClose }: BreakOffDialogProps) {
  const phrases = usePhrases();
  const [chosen, setChosen] = useState<string | null>(null);
  const [typed, setTyped] = useState("");
  const [tried, setTried] = useState(false);
  const reason = chosen ?? typed.trim();
  const offered = reasons?.length
    ? reasons.map((own) => ({ code: own, label: own }))
    : USUAL_REASONS.map((key) => ({ code: storedPhrases(key), label: phrases(key) }));

  function confirm() {
    setTried(true);
    if (!reason) return;
    onClose();
    void live.breakOff(reason);
  }

  return (
    <ConfirmDialog
      destructive
      visible={visible}
      title={phrases("breakOffTitle")}
      message={phrases("breakOffMessage")}
      confirmLabel={phrases("breakOff")}
      cancelLabel={phrases("leaveCancel")}
      onConfirm={confirm}
      onCancel={onClose}
      onHidden={() => setTried(false)}
    >
      <View
        role="radiogroup"
        aria-label={phrases("breakOffReason")}
        style={[styles.list, useLayout().isShort && styles.abreast]}
      >
        {offered.map(({ code, label }) => (
          <OptionRow
            compact
            key={code}
            code={code}
            label={label}
            chosen={code === chosen}
            onChoose={setChosen}
          />
        ))}
      </View>
      <TextField
        label={phrases("breakOffOtherReason")}
        maxLength={LIMITS.otherLength}
        error={tried && !reason ? phrases("breakOffReasonNeeded") : undefined}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setChosen(null);
        }}
      />
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  abreast: { flexDirection: "row", flexWrap: "wrap" },
});
