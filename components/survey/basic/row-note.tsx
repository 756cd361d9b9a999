import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Notice } from "@/components/ui";
import { space } from "@/constants/tokens";
import { usePageControls } from "@/contexts/page-controls-context";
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
  const { reveal } = usePageControls();
  const view = useRef<View>(null);
  const [phase, setPhase] = useState<"known" | "waiting" | "new">(note ? "known" : "waiting");
  if (phase !== "waiting" && !note) setPhase("waiting");
  useEffect(() => {
    if (!note || phase !== "waiting") return undefined;
    const timer = setTimeout(() => setPhase("new"), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [note, answer, phase]);

  const shown = phase !== "waiting" || flagged ? note : undefined;
  useAnnouncement(phase === "new" && shown?.warn ? shown.text : null);
  return (
    shown && (
      <View ref={view} onLayout={() => phase === "new" && reveal(view.current)} style={styles.note}>
        <Notice tone={shown.warn ? "warning" : "danger"} message={shown.text} />
      </View>
    )
  );
}

const styles = StyleSheet.create({ note: { width: "100%", marginVertical: space.xxs } });
