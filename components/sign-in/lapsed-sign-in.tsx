import { useState } from "react";

import { ConfirmDialog, Notice, showToast } from "@/components/ui";
import { renewWording as wording, signInWording } from "@/constants/wording/sign-in";
import type { SignInProblem } from "@/lib/services/sign-in-problem";
import { useAppSelector } from "@/store/hooks";
import { selectLapsed, selectSession } from "@/store/session.slice";

import { PasswordField } from "./password-field";
import { usePasswordPrompt } from "./use-password-prompt";

/** A changed password is the usual cause of a lapse. */
const withOutdatedHint = (problem: SignInProblem): SignInProblem =>
  problem.kind === "refused" ? { ...problem, hint: problem.hint ?? "outdated" } : problem;

/** Asks for the password again, without blocking offline work. */
export function LapsedSignIn({ onRenewed }: { readonly onRenewed?: () => void }) {
  const session = useAppSelector(selectSession);
  const lapsed = useAppSelector(selectLapsed);
  const [asking, setAsking] = useState(false);

  function finish() {
    setAsking(false);
    if (onRenewed) onRenewed();
    else showToast(wording.done);
  }

  const prompt = usePasswordPrompt(finish, withOutdatedHint);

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
        busy={prompt.busy}
        onConfirm={prompt.submit}
        onCancel={() => setAsking(false)}
        onHidden={prompt.clear}
      >
        <PasswordField autoFocus {...prompt.field} />
      </ConfirmDialog>
    </>
  );
}
