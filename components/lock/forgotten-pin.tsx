import { PasswordField } from "@/components/sign-in/password-field";
import { usePasswordPrompt } from "@/components/sign-in/use-password-prompt";
import { Button, Text } from "@/components/ui";
import { unlockWording as wording } from "@/constants/wording/lock";
import { useAppSelector } from "@/store/hooks";
import { selectSession } from "@/store/session.slice";

/** Takes the account's password in place of the PIN. */
export function ForgottenPin({ onAccepted }: { readonly onAccepted: () => void }) {
  const isDemo = useAppSelector(selectSession)?.role === "demo";
  // The server calls an account disabled only when the password was right.
  const prompt = usePasswordPrompt(onAccepted, (problem) =>
    problem.kind === "disabled" ? null : problem,
  );
  return (
    <>
      <Text muted>{isDemo ? wording.demo : wording.usePassword}</Text>
      {/* A password manager must not offer the password to a respondent. */}
      {!isDemo && <PasswordField autoFocus autoComplete="off" {...prompt.field} />}
      <Button
        label={wording.unlock}
        busy={prompt.busy}
        onPress={isDemo ? onAccepted : prompt.submit}
      />
    </>
  );
}
