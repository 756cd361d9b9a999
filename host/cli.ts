import { HostError, messageOf } from "./host-error";
import { createProgram } from "./program";

// npm runs a script in the project's root. File names are meant from where it was typed.
if (process.env.npm_lifecycle_event === "host" && process.env.INIT_CWD)
  process.chdir(process.env.INIT_CWD);

// A reader such as `head` may close the pipe before we have finished.
process.stdout.on("error", () => process.exit());

createProgram()
  .parseAsync()
  .catch((error: unknown) => {
    const message =
      error instanceof HostError ? error.message : `Failed: ${messageOf(error).split("\n")[0]}`;
    process.stderr.write(`${message}\n`, () => process.exit(1));
  });
