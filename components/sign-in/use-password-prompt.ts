import { useState } from "react";

import { haptics } from "@/components/ui";
import { signInWording } from "@/constants/wording/sign-in";
import { describeSignInProblem } from "@/constants/wording/sign-in-problems";
import type { SignInProblem } from "@/lib/services/sign-in-problem";
import { useAppDispatch } from "@/store/hooks";
import { renewSignIn } from "@/store/session.thunks";

/** Asks for the signed-in user's password. `interpret` may change a problem, or dismiss it. */
export function usePasswordPrompt(
  onAccepted: () => void,
  interpret: (problem: SignInProblem) => SignInProblem | null,
) {
  const dispatch = useAppDispatch();
  const [busy, setBusy] = useState(false);
  const [password, setPassword] = useState("");
  const [error, setError] = useState<string>();

  function type(text: string) {
    setPassword(text);
    setError(undefined);
  }

  async function check() {
    if (busy) return;
    if (!password) return setError(signInWording.passwordMissing);
    setBusy(true);
    const refusal = await dispatch(renewSignIn(password));
    const problem = refusal && interpret(refusal);
    setBusy(false);
    if (!problem) return onAccepted();
    haptics.error();
    setError(describeSignInProblem(problem, { again: true }));
  }

  const submit = () => void check();
  return {
    busy,
    submit,
    clear: () => type(""),
    /** For a `PasswordField`. */
    field: { value: password, error, onChangeText: type, onSubmitEditing: submit },
  };
}
