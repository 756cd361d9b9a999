import { useState } from "react";

import { ConfirmDialog, Notice, showToast } from "@/components/ui";
import { deleteWording as wording, interviewsWording } from "@/constants/wording/interviews";
import { useAttempt } from "@/hooks/use-attempt";
import { useHeldInterview } from "@/hooks/use-held-interview";
import { useNow } from "@/hooks/use-now";
import type { InterviewSummary } from "@/lib/db/interview.types";
import { mayBeOnServer } from "@/lib/db/interviews/interview-summary";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { deleteInterview, selectUnsent } from "@/store/interviews.slice";

import { interviewName } from "./interview-facts";

interface DeleteInterviewDialogProps {
  readonly interview: InterviewSummary;
  /** It is open from when it mounts, and calls this when it can be unmounted. */
  readonly onClosed: () => void;
}

export function DeleteInterviewDialog({ interview, onClosed }: DeleteInterviewDialogProps) {
  const dispatch = useAppDispatch();
  const now = useNow();
  const attempt = useAttempt();
  const [visible, setVisible] = useState(true);
  // Sending that had already begun can make progress while the dialog is open.
  const shown = useAppSelector(selectUnsent).find(({ id }) => id === interview.id) ?? interview;
  const name = interviewName(shown, now);
  useHeldInterview(interview.id);

  async function remove() {
    const result = await dispatch(deleteInterview(shown));
    // The dialog stays open and now shows the warning, so the interviewer must confirm again.
    if (result === "reached_server") return;
    setVisible(false);
    if (result === "deleted") showToast(wording.deleted);
    else showToast(wording.alreadySent, "info");
  }

  return (
    <ConfirmDialog
      destructive
      visible={visible}
      icon="trash-outline"
      title={wording.title}
      message={mayBeOnServer(shown) ? wording.partlySent({ name }) : wording.unsent({ name })}
      confirmLabel={interviewsWording.delete}
      busy={attempt.busy}
      onConfirm={() => attempt.run(remove)}
      onCancel={() => setVisible(false)}
      onHidden={onClosed}
    >
      {mayBeOnServer(shown) && (
        <Notice tone="warning" title={wording.onServerTitle} message={wording.onServer} />
      )}
      {!shown.practice && <Notice icon="eye-outline" message={wording.trace} />}
      {attempt.failed && <Notice tone="danger" message={wording.failed} />}
    </ConfirmDialog>
  );
}
