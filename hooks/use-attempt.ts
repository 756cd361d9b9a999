import { useState } from "react";

/** Runs something that can fail, so that its button can show it busy and its dialog the failure. */
export function useAttempt() {
  const [status, setStatus] = useState<"idle" | "busy" | "failed">("idle");
  return {
    busy: status === "busy",
    failed: status === "failed",
    reset: () => setStatus("idle"),
    run(task: () => Promise<unknown>) {
      setStatus("busy");
      task().then(
        () => setStatus("idle"),
        () => setStatus("failed"),
      );
    },
  };
}
