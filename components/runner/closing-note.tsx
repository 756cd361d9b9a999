import { useState } from "react";

import { Button } from "@/components/ui";
import { useServices } from "@/contexts/services-context";
import { usePhrases } from "@/contexts/survey-context";
import { useHeldInterview } from "@/hooks/use-held-interview";
import { useSignal } from "@/hooks/use-signal";
import { mayBeOnServer } from "@/lib/db/interviews/interview-summary";
import type { OpenedInterview } from "@/lib/services/interview/runner.types";

import { NoteSheet } from "./note-sheet";
import { useLive } from "./use-live";

/** A note can be added once the respondent has gone, until the interview is sent. */
export function ClosingNote({ interview: { id, live } }: { readonly interview: OpenedInterview }) {
  const phrases = usePhrases();
  const hasNote = useLive(live, ({ note }) => note.trim() !== "");
  const { unsent } = useSignal(useServices().account().interviews.overview);
  const canChange = unsent.some((summary) => summary.id === id && !mayBeOnServer(summary));
  const [noting, setNoting] = useState(false);
  useHeldInterview(noting ? id : null);

  return (
    <>
      {canChange && (
        <Button
          compact
          variant="plain"
          icon={hasNote ? "document-text" : "create-outline"}
          label={phrases("interviewNote")}
          onPress={() => setNoting(true)}
        />
      )}
      <NoteSheet live={live} visible={noting && canChange} onClose={() => setNoting(false)} />
    </>
  );
}
