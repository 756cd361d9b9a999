import { useState } from "react";

import { PasswordField } from "@/components/sign-in/password-field";
import { Button, haptics, Text } from "@/components/ui";
import { unlockWording as wording } from "@/constants/wording/lock";
import { signInWording } from "@/constants/wording/sign-in";
import { describeSignInProblem } from "@/constants/wording/sign-in-problems";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectSession } from "@/store/session.slice";
import { renewSignIn } from "@/store/session.thunks";

/** Takes the account's password in place of the PIN. */
export function ForgottenPin({ onAccepted }: { readonly onAccepted: () => void }) {
  const dispatch = useAppDispatch();
  const isDemo = useAppSelector(selectSession)?.role === "demo";
  const [password, setPassword] = useState("");
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState(false);

  function type(text: string) {
    setPassword(text);
    setError(undefined);
  }

  async function check() {
    if (busy) return;
    if (!password) return setError(signInWording.passwordMissing);
    setBusy(true);
    const problem = await dispatch(renewSignIn(password));
    setBusy(false);
    if (!problem) return onAccepted();
    haptics.error();
    setError(describeSignInProblem(problem, { again: true }));
  }

  return (
    <>
      <Text muted>{isDemo ? wording.demo : wording.usePassword}</Text>
      {!isDemo && (
        // A password manager must not offer the password to a respondent.
        <PasswordField
          autoFocus
          autoComplete="off"
          value={password}
          error={error}
          onChangeText={type}
          onSubmitEditing={() => void check()}
        />
      )}
      <Button label={wording.unlock} busy={busy} onPress={isDemo ? onAccepted : check} />
    </>
  );
}
