import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { connect } from "node:net";
import which from "which";

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

export function requireEmulatorTools(): void {
  if (!which.sync("firebase", { nothrow: true })) {
    throw new Error("The Firebase CLI is missing: run `npm install -g firebase-tools`.");
  }
  // macOS has a `java` on the PATH even when no Java is installed.
  if (spawnSync("java", ["-version"]).status !== 0) {
    throw new Error("Java is missing: the Firestore emulator needs a JDK on the PATH.");
  }
}

export function chromiumPath(): string {
  const found =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) throw new Error("Chromium is missing: put it on the PATH or set CHROMIUM_PATH.");
  return found;
}

export async function isListening(port: number): Promise<boolean> {
  const socket = connect(port, "localhost");
  try {
    await once(socket, "connect");
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function requireFreePort(port: number, neededBy: string): Promise<void> {
  if (await isListening(port)) {
    throw new Error(`Port ${port} is busy, and ${neededBy} needs it: stop what is using it.`);
  }
}
