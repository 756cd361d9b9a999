import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { PickerField } from "@/components/survey/basic/picker-field";
import { OptionRow } from "@/components/survey/option-row";
import { Button, Notice, Sheet, showToast, TextField } from "@/components/ui";
import { FieldError } from "@/components/ui/field-error";
import { space } from "@/constants/tokens";
import { formatDay } from "@/constants/wording/formats";
import { visitsWording as wording } from "@/constants/wording/visits";
import { useServices } from "@/contexts/services-context";
import { useAttempt } from "@/hooks/use-attempt";
import { useLayout } from "@/hooks/use-layout";
import { createPhrases, LIMITS } from "@/lib/engine";
import type { VisitOutcome } from "@/lib/engine/schema/assignments.schema";
import { appLocale } from "@/utils/app-language";

import { outcomeLabel } from "./assignment-facts";

interface VisitSheetProps {
  readonly visible: boolean;
  readonly projectId: string;
  readonly assignmentId: string;
  readonly outcomes: readonly VisitOutcome[];
  readonly now: number;
  readonly onClose: () => void;
}

type Draft = Record<"code" | "day" | "time", string | null> & { readonly note: string };
const EMPTY: Draft = { code: null, day: null, time: null, note: "" };
/** With less room than this beside it, Change goes under the chosen outcome. */
const LEAST_OUTCOME_WIDTH = 150;

/** Closing it keeps what was entered. Only saving empties it. */
export function VisitSheet({ visible, outcomes, now, onClose, ...place }: VisitSheetProps) {
  const services = useServices();
  const attempt = useAttempt();
  const { isShort, fontScale } = useLayout();
  const [phrases] = useState(() => createPhrases({}, appLocale.get().language));
  const [draft, setDraft] = useState(EMPTY);
  const [step, setStep] = useState<"editing" | "refused" | "saved">("editing");
  const { day, time, note } = draft;
  const outcome = outcomes.find(({ code }) => code === draft.code);
  const isAppointment = outcome?.appointment ?? false;

  function change(changes: Partial<Draft>) {
    if (step === "saved") return;
    setDraft({ ...draft, ...changes });
    setStep("editing");
  }

  function save() {
    const appointmentAt = isAppointment && day && time ? parseISO(`${day}T${time}`) : undefined;
    if (!outcome || (isAppointment && !(Number(appointmentAt) > now))) return setStep("refused");
    attempt.run(async () => {
      await services.account().visits.log({ ...place, outcome, appointmentAt, note });
      setStep("saved");
      onClose();
    });
  }

  function onHidden() {
    attempt.reset();
    setStep("editing");
    if (step !== "saved") return;
    setDraft(EMPTY);
    showToast(wording.saved);
  }

  return (
    <Sheet
      visible={visible}
      title={wording.log}
      subtitle={isShort ? undefined : wording.question}
      onClose={onClose}
      onHidden={onHidden}
      footer={
        <>
          {step === "refused" && (
            <FieldError message={outcome ? wording.appointmentNeeded : wording.outcomeNeeded} />
          )}
          {attempt.failed && <Notice tone="danger" message={wording.notSaved} />}
          <Button label={wording.save} busy={attempt.busy || step === "saved"} onPress={save} />
        </>
      }
    >
      {/* An appointment hides the other outcomes, so that its day and time are in view. */}
      <View style={styles.choice}>
        <View
          role="radiogroup"
          aria-label={wording.question}
          style={[
            styles.outcomes,
            { flexBasis: LEAST_OUTCOME_WIDTH * fontScale },
            isShort && styles.abreast,
          ]}
        >
          {(outcome && isAppointment ? [outcome] : outcomes).map((each) => (
            <OptionRow
              compact
              key={each.code}
              code={each.code}
              label={outcomeLabel(each)}
              chosen={each === outcome}
              onChoose={(code) => change({ code })}
            />
          ))}
        </View>
        {isAppointment && (
          <Button
            compact
            variant="plain"
            label={wording.change}
            onPress={() => change({ code: null })}
          />
        )}
      </View>
      {isAppointment && (
        <>
          <PickerField
            type="date"
            label={wording.day}
            value={day}
            min={lightFormat(now, "yyyy-MM-dd")}
            phrases={phrases}
            write={formatDay}
            onPick={(picked) => change({ day: picked })}
          />
          <PickerField
            hidesNow
            type="time"
            label={wording.time}
            value={time}
            phrases={phrases}
            write={String}
            onPick={(picked) => change({ time: picked })}
          />
        </>
      )}
      <TextField
        multiline
        label={wording.note}
        maxLength={LIMITS.noteLength}
        value={note}
        onChangeText={(typed) => change({ note: typed })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.sm },
  outcomes: { flexGrow: 1, flexShrink: 1, gap: space.sm },
  abreast: { flexDirection: "row", flexWrap: "wrap" },
});
