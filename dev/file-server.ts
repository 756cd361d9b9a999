import { createHash } from "node:crypto";
import { once } from "node:events";
import { createServer, type IncomingHttpHeaders, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";

interface FileRequest {
  readonly method: string;
  readonly name: string;
  readonly headers: IncomingHttpHeaders;
}

type FileFault =
  | "drop"
  | "hang"
  | "login_page"
  | { readonly status: number }
  /** The connection breaks, or goes silent, after so many bytes of the reply. */
  | { readonly after: number; readonly end: "drop" | "hang" };

/** The ways in which real web servers differ. */
interface ServerQuirks {
  readonly contentType?: string;
  readonly validator?: "etag" | "date" | "none";
  readonly ranges?: boolean;
  readonly head?: boolean;
  /** The size to announce, or false for none. */
  readonly length?: number | false;
}

interface HostedFile extends ServerQuirks {
  readonly bytes: Buffer;
  readonly tag: string;
  readonly modified: string;
}

function writeHead(response: ServerResponse, file: HostedFile, range: string | undefined): Buffer {
  const { bytes, validator = "etag", ranges = true, length = bytes.length } = file;
  const asked = ranges && length ? /^bytes=(\d+)-$/.exec(range ?? "")?.[1] : undefined;
  const from = Number(asked ?? 0);
  response.writeHead(asked ? 206 : 200, {
    "content-type": file.contentType ?? "image/jpeg",
    ...(validator === "etag" && { etag: file.tag }),
    ...(validator === "date" && { "last-modified": file.modified }),
    ...(length && { "content-length": length - from }),
    ...(length && asked && { "content-range": `bytes ${from}-${length - 1}/${length}` }),
  });
  return bytes.subarray(from);
}

/** A web server on loopback, standing for wherever a host keeps pictures and videos. */
export async function startFileServer({ roundTripMs = 0 } = {}) {
  const files = new Map<string, HostedFile>();
  let fault: (request: FileRequest) => FileFault | false | undefined = () => undefined;
  let traffic = { requests: [] as FileRequest[], bytes: 0 };
  let uploads = 0;

  async function answer(request: FileRequest, response: ServerResponse) {
    traffic.requests.push(request);
    if (roundTripMs) await sleep(roundTripMs);
    response.setHeader("access-control-allow-origin", "*");
    response.setHeader("access-control-expose-headers", "*");
    const file = files.get(request.name);
    const trouble = fault(request);
    if (trouble === "hang") return;
    if (trouble === "drop") return response.destroy();
    if (trouble === "login_page") {
      return response.writeHead(200, { "content-type": "text/html" }).end("<h1>Please log in</h1>");
    }
    if (trouble && "status" in trouble) return response.writeHead(trouble.status).end();
    if (!file) return response.writeHead(404).end();
    if (request.method === "HEAD" && file.head === false) return response.writeHead(403).end();

    const body = writeHead(response, file, request.headers.range);
    if (request.method === "HEAD") return response.end();
    const sent = body.subarray(0, trouble ? trouble.after : undefined);
    traffic.bytes += sent.length;
    if (!trouble || sent.length === body.length) return response.end(body);
    await new Promise((written) => response.write(sent, written));
    // A client discards unread bytes when the connection breaks.
    await sleep(30);
    if (trouble.end === "drop") response.destroy();
  }

  const server = createServer(
    { keepAliveTimeout: 0 },
    ({ method = "GET", url = "/", headers }, response) => {
      void answer({ method, name: url.slice(1), headers }, response);
    },
  );
  await once(server.listen(0, "127.0.0.1"), "listening");
  const url = (name: string) =>
    `http://127.0.0.1:${(server.address() as AddressInfo).port}/${name}`;

  return {
    url,
    traffic: () => traffic,

    /** Adds or replaces a file, and returns its address. */
    put(name: string, content: string | Uint8Array, quirks: ServerQuirks = {}) {
      const bytes = Buffer.from(content);
      const tag = `"${createHash("sha256").update(bytes).digest("hex")}"`;
      const modified = new Date(Date.UTC(2026, 0, 1, 0, ++uploads)).toUTCString();
      files.set(name, { ...quirks, bytes, tag, modified });
      return url(name);
    },

    /** Replaces the faults, and counts traffic from zero again. */
    set(next: typeof fault = () => undefined) {
      fault = next;
      traffic = { requests: [], bytes: 0 };
    },

    async close() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
