import { Presets, SingleBar } from "cli-progress";

export type ReportProgress = (stage: string, done: number, total: number) => void;

/** Draws a bar on a terminal while `work` reports progress, and nothing into a pipe. */
export async function withProgressBar<T>(
  work: (report: ReportProgress) => T | Promise<T>,
): Promise<T> {
  const bar = new SingleBar(
    { format: "{bar} {percentage}%  {stage}", clearOnComplete: true, linewrap: true },
    Presets.shades_classic,
  );
  try {
    return await work((stage, done, total) => {
      if (!bar.isActive) bar.start(total, done, { stage });
      bar.setTotal(total);
      bar.update(done, { stage });
    });
  } finally {
    bar.stop();
  }
}
