import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";

import { Notice } from "@/components/ui";
import { space } from "@/constants/tokens";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { RowNotes } from "@/lib/engine";

/** A price on its way to 12.90 passes through 1, so a note waits for a pause in the typing. */
const PAUSE_MS = 900;

interface RowNoteProps {
  readonly note: RowNotes[string] | undefined;
  readonly answer: unknown;
  /** Next was refused because of this row, so its note does not wait. */
  readonly flagged: boolean;
}

export function RowNote({ note, answer, flagged }: RowNoteProps) {
  const [isDue, setDue] = useState(note !== undefined);
  if (isDue && !note) setDue(false);
  useEffect(() => {
    const timer = note && setTimeout(() => setDue(true), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [note, answer]);

  const shown = isDue || flagged ? note : undefined;
  useAnnouncement(shown?.warn ? shown.text : null);
  return (
    shown && (
      <Notice tone={shown.warn ? "warning" : "danger"} message={shown.text} style={styles.note} />
    )
  );
}

const styles = StyleSheet.create({ note: { width: "100%", marginVertical: space.xxs } });
