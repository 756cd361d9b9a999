import { spawn } from "node:child_process";
import { once } from "node:events";
import { stripVTControlCharacters } from "node:util";

import { OFFLINE_ENVIRONMENT, ROOT } from "./environment";

const KEPT_OUTPUT_CHARACTERS = 4000;

interface Command {
  /** How messages name it. */
  readonly name: string;
  readonly argv: readonly [string, ...string[]];
  readonly env?: Record<string, string>;
  /** The output that shows that a server is up. Without it, the command runs to its end. */
  readonly readyWhen?: RegExp;
  readonly onOutput?: (text: string) => void;
}

export type Stop = () => Promise<void>;

const running = new Set<Stop>();

export async function stopChildren(): Promise<void> {
  await Promise.all([...running].map((stop) => stop()));
}

process.once("exit", () => void stopChildren());

/** Starts a command quietly. If it fails before it is ready, the error holds its last output. */
export function launch({ name, argv, env, readyWhen, onOutput }: Command): Promise<Stop> {
  const [program, ...args] = argv;
  // The child gets its own process group, so that only we signal it. A second signal would make the
  // Firebase CLI quit without stopping its Java emulator.
  const child = spawn(program, args, {
    cwd: ROOT,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...env },
    stdio: ["ignore", "pipe", "pipe"],
    detached: true,
  });
  const ended = once(child, "exit");
  let signalled = false;
  const stop: Stop = async () => {
    if (!signalled && running.has(stop) && child.pid) process.kill(-child.pid, "SIGINT");
    signalled = true;
    await ended;
  };
  running.add(stop);

  return new Promise((resolve, reject) => {
    let output = "";
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding("utf8").on("data", (text: string) => {
        output = (output + stripVTControlCharacters(text)).slice(-KEPT_OUTPUT_CHARACTERS);
        onOutput?.(text);
        if (readyWhen?.test(output)) resolve(stop);
      });
    }
    ended.then(() => {
      running.delete(stop);
      if (!readyWhen && child.exitCode === 0) resolve(stop);
      else reject(new Error(`${name} failed:\n${output.trim()}`));
    }, reject);
  });
}
