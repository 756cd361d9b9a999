import { Button, Sheet, TextField } from "@/components/ui";
import { usePhrases } from "@/contexts/survey-context";
import { LIMITS } from "@/lib/engine";

import { useLive, type LiveProps } from "./use-live";

interface NoteSheetProps extends LiveProps {
  readonly visible: boolean;
  readonly onClose: () => void;
}

/** The note is saved as it is typed, so no way of closing the sheet loses it. */
export function NoteSheet({ live, visible, onClose }: NoteSheetProps) {
  const phrases = usePhrases();
  const note = useLive(live, (state) => state.note);
  return (
    <Sheet
      visible={visible}
      title={phrases("interviewNote")}
      subtitle={phrases("interviewNoteHint")}
      closeLabel={phrases("close")}
      onClose={onClose}
      footer={<Button label={phrases("done")} onPress={onClose} />}
    >
      <TextField
        hideLabel
        multiline
        autoFocus
        label={phrases("interviewNote")}
        hint={phrases("charactersUsed", { used: note.length, max: LIMITS.noteLength })}
        maxLength={LIMITS.noteLength}
        value={note}
        onChangeText={live.setNote}
      />
    </Sheet>
  );
}
