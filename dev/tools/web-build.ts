import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";
import sirv from "sirv";

import { launch, type Stop } from "./child-process";
import { ROOT } from "./environment";

/**
 * Serves an optimised web build of the dev entry and puts its address in FIELDLARK_APP_URL.
 * An address that is already there, such as that of `npm run dev`, is used as it is.
 */
export async function ensureWebBuild(): Promise<Stop> {
  if (process.env.FIELDLARK_APP_URL) return async () => {};
  await launch({
    name: "The web build",
    argv: ["npx", "expo", "export", "--platform", "web", "--output-dir", "dist", "dev"],
  });
  const server = createServer(sirv(path.join(ROOT, "dev", "dist"))).listen(0, "127.0.0.1");
  await once(server, "listening");
  process.env.FIELDLARK_APP_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return async () => {
    server.closeAllConnections();
    await once(server.close(), "close");
  };
}
