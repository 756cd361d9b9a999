import confirm from "@inquirer/confirm";
import password from "@inquirer/password";
import { text } from "node:stream/consumers";

import { HostError } from "../host-error";

const MIN_PASSWORD_LENGTH = 8;
const TERMINAL = { output: process.stderr };

async function typeTwice(): Promise<string> {
  const typed = await password({ message: "Password:", mask: true }, TERMINAL);
  if (typed !== (await password({ message: "Once more:", mask: true }, TERMINAL))) {
    throw new HostError("The two passwords differ.");
  }
  return typed;
}

/**
 * A password is typed or piped in. An argument would end up in the shell's history and the process
 * list.
 */
export async function askNewPassword(): Promise<string> {
  const [chosen = ""] = (process.stdin.isTTY ? await typeTwice() : await text(process.stdin)).split(
    /\r?\n/,
  );
  if (chosen.length < MIN_PASSWORD_LENGTH) {
    throw new HostError(
      `A password needs at least ${MIN_PASSWORD_LENGTH} characters. Type it at the prompt or pipe it in.`,
    );
  }
  if (chosen !== chosen.trim()) throw new HostError("A password cannot begin or end with a space.");
  return chosen;
}

/** Without a terminal, the answer is no. */
export async function askYesOrNo(message: string): Promise<boolean> {
  return process.stdin.isTTY ? confirm({ message, default: false }, TERMINAL) : false;
}
