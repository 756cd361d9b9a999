import { stopChildren } from "./child-process";

const INTERRUPTED = 130;

/** Runs a script to its exit code. A failure or Ctrl-C stops all that it started. */
export function runScript(main: () => Promise<number>): void {
  let ending = false;
  function end(code: number, error?: unknown): void {
    if (ending) return;
    ending = true;
    if (error) console.error(error instanceof Error ? error.message : error);
    void stopChildren().finally(() => process.exit(code));
  }
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => end(INTERRUPTED));
  main().then(end, (error: unknown) => end(1, error));
}
