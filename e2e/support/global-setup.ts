import { ensureEmulators } from "@/dev/tools/emulators";
import { chromiumPath } from "@/dev/tools/prerequisites";
import { ensureWebBuild } from "@/dev/tools/web-build";

export default async function startServers() {
  chromiumPath();
  const stops = await Promise.all([ensureEmulators(), ensureWebBuild()]);
  return async () => void (await Promise.all(stops.map((stop) => stop())));
}
