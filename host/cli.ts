import { HostError, messageOf } from "./host-error";
import { createProgram } from "./program";

// npm runs a script in the project's root, but file names are relative to where the command was
// typed.
if (process.env.npm_lifecycle_event === "host" && process.env.INIT_CWD)
  process.chdir(process.env.INIT_CWD);

// A reader such as `head` may close the pipe before we have finished.
process.stdout.on("error", () => process.exit());

function failureLine(error: unknown): string {
  if (error instanceof HostError) return error.message;
  const leftPrompt = error instanceof Error && error.name === "ExitPromptError";
  return leftPrompt
    ? "Cancelled. Nothing was changed."
    : `Failed: ${messageOf(error).split("\n")[0]}`;
}

createProgram()
  .parseAsync()
  .catch((error: unknown) => {
    process.stderr.write(`${failureLine(error)}\n`, () => process.exit(1));
  });
