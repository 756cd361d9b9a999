import { useState } from "react";

import { ConfirmDialog, haptics, Notice, showToast } from "@/components/ui";
import { renewWording as wording, signInWording } from "@/constants/wording/sign-in";
import { describeSignInProblem } from "@/constants/wording/sign-in-problems";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectLapsed, selectSession } from "@/store/session.slice";
import { renewSignIn } from "@/store/session.thunks";

import { PasswordField } from "./password-field";

/** Asks for the password again, without blocking offline work. */
export function LapsedSignIn({ onRenewed }: { readonly onRenewed?: () => void }) {
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectSession);
  const lapsed = useAppSelector(selectLapsed);
  const [asking, setAsking] = useState(false);
  const [busy, setBusy] = useState(false);
  const [password, setPassword] = useState("");
  const [error, setError] = useState<string>();

  function type(text: string) {
    setPassword(text);
    setError(undefined);
  }

  async function renew() {
    if (busy) return;
    if (!password) return setError(signInWording.passwordMissing);
    setBusy(true);
    const problem = await dispatch(renewSignIn(password));
    setBusy(false);
    if (problem) {
      haptics.error();
      // A changed password is the usual cause of a lapse.
      const hinted =
        problem.kind === "refused" ? { ...problem, hint: problem.hint ?? "outdated" } : problem;
      return setError(describeSignInProblem(hinted, { again: true }));
    }
    setAsking(false);
    if (onRenewed) onRenewed();
    else showToast(wording.done);
  }

  if (!session) return null;
  return (
    <>
      {lapsed && (
        <Notice
          tone="warning"
          icon="key-outline"
          title={wording.noticeTitle}
          message={wording.notice}
          action={{ label: wording.open, onPress: () => setAsking(true) }}
        />
      )}
      <ConfirmDialog
        visible={asking}
        title={wording.title}
        message={wording.message({ userName: session.userName, company: session.company })}
        confirmLabel={signInWording.submit}
        cancelLabel={wording.later}
        busy={busy}
        onConfirm={() => void renew()}
        onCancel={() => setAsking(false)}
        onHidden={() => type("")}
      >
        <PasswordField
          autoFocus
          value={password}
          error={error}
          onChangeText={type}
          onSubmitEditing={() => void renew()}
        />
      </ConfirmDialog>
    </>
  );
}
