import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { launch } from "./child-process";

type PhonePlatform = "android" | "ios";

interface PhoneBundle {
  readonly bytes: number;
  /** Every file that went into it, from its source map. */
  readonly sources: readonly string[];
}

function readBundle(output: string, platform: PhonePlatform): PhoneBundle {
  const folder = path.join(output, "_expo", "static", "js", platform);
  const [name] = readdirSync(folder).filter((file) => !file.endsWith(".map"));
  if (!name) throw new Error(`The export has no ${platform} bundle.`);
  const bundle = path.join(folder, name);
  const { sources } = JSON.parse(readFileSync(`${bundle}.map`, "utf8")) as { sources: string[] };
  return { bytes: statSync(bundle).size, sources };
}

/** Exports the production entry, as a release build would. It needs no phone SDK. */
export async function exportPhoneBundle(
  platform: PhonePlatform,
  { bytecode }: { readonly bytecode: boolean },
): Promise<PhoneBundle> {
  const output = mkdtempSync(path.join(tmpdir(), "fieldlark-export-"));
  const flags = [`--platform=${platform}`, ...(bytecode ? [] : ["--no-bytecode", "--no-minify"])];
  try {
    await launch({
      name: "The phone export",
      argv: ["npx", "expo", "export", ...flags, `--output-dir=${output}`, "--source-maps"],
      env: { EXPO_PUBLIC_FIREBASE_API_KEY: "unused", EXPO_PUBLIC_FIREBASE_PROJECT_ID: "unused" },
    });
    return readBundle(output, platform);
  } finally {
    rmSync(output, { recursive: true, force: true });
  }
}
