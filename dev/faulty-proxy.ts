import { once } from "node:events";
import { Agent, createServer, request as forward } from "node:http";
import type { IncomingMessage, Server, ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";

import type { EmulatorAddress } from "@/lib/api/backend.types";

type Fault =
  /** The connection breaks before the request reaches the server. */
  | "drop"
  /** The server gets half of the request's body. */
  | "cut_request"
  /** The server does the work, and the connection breaks instead of replying. */
  | "lose_reply"
  /** The client gets half of the reply's body. */
  | "cut_reply"
  /** The request never reaches the server, and gets no reply. */
  | "hang"
  /** The server does the work, and the reply never comes. */
  | "hang_reply"
  /** A Wi-Fi login page answers 200 with HTML. */
  | "login_page"
  /** Google's own web page for a busy or faulty server, with this status. */
  | 429
  | 500
  | 503;

interface ProxiedRequest {
  readonly method: string;
  readonly url: string;
  readonly bodyBytes: number;
}

interface Conditions {
  readonly roundTripMs?: number;
  /** Shared by all requests in flight, in each direction. */
  readonly bitsPerSecond?: number;
  /** Every connection breaks this often. */
  readonly dropEveryMs?: number;
  /** Asked once for each request. A slow answer delays that request. */
  readonly fault?: (request: ProxiedRequest) => Fault | undefined | Promise<Fault | undefined>;
}

interface Traffic {
  requests: number;
  bytesUp: number;
  bytesDown: number;
}

interface FaultyProxy {
  /** Hand this to the app in place of the emulators' own address. */
  readonly emulators: EmulatorAddress;
  /** Replaces the conditions, and counts traffic from zero again. */
  set(conditions: Conditions): void;
  traffic(): Traffic;
  close(): Promise<void>;
}

export const LOOPBACK = "127.0.0.1";
const SLICE_BYTES = 8 * 1024;

const firstHalf = (bytes: Buffer) => bytes.subarray(0, Math.floor(bytes.length / 2));

/** A fault by which the Wi-Fi asks for its login from the first request to this address on. */
export function loginPageFrom(address: string) {
  let hasBegun = false;
  return ({ url }: ProxiedRequest) =>
    (hasBegun ||= url.includes(address)) ? "login_page" : undefined;
}

function sendWebPage(response: ServerResponse, status: number, title: string) {
  response.writeHead(status, { "content-type": "text/html", "access-control-allow-origin": "*" });
  response.end(`<!doctype html><title>${title}</title><h1>${title}</h1>`);
}

/** One direction of the network. All transfers share its bandwidth, slice by slice. */
export function createLink(bitsPerSecond: () => number | undefined) {
  let freeAt = 0;
  return async function* carry(bytes: Buffer): AsyncGenerator<Buffer, void, void> {
    const rate = bitsPerSecond();
    if (rate === undefined) return yield bytes;
    for (let offset = 0; offset < bytes.length; offset += SLICE_BYTES) {
      const slice = bytes.subarray(offset, offset + SLICE_BYTES);
      freeAt = Math.max(freeAt, performance.now()) + (slice.length * 8000) / rate;
      await sleep(freeAt - performance.now());
      yield slice;
    }
  };
}

/** A bad network on loopback, in front of the three emulators. */
export async function startFaultyProxy(
  target: EmulatorAddress,
  initial: Conditions = {},
): Promise<FaultyProxy> {
  let conditions = initial;
  let traffic: Traffic = { requests: 0, bytesUp: 0, bytesDown: 0 };
  let drops: ReturnType<typeof setInterval> | undefined;
  const agent = new Agent({ keepAlive: false });
  const up = createLink(() => conditions.bitsPerSecond);
  const down = createLink(() => conditions.bitsPerSecond);
  const oneWay = () => conditions.roundTripMs && sleep(conditions.roundTripMs / 2);

  async function relay(port: number, request: IncomingMessage, response: ServerResponse) {
    const { method = "GET", url = "/", headers } = request;
    const body = await buffer(request);
    traffic.requests += 1;
    traffic.bytesUp += url.length + request.rawHeaders.join(": ").length;
    const fault = await conditions.fault?.({ method, url, bodyBytes: body.length });
    for await (const slice of up(body)) {
      if (response.destroyed) return;
      traffic.bytesUp += slice.length;
    }
    await oneWay();

    if (fault === "hang") return;
    if (fault === "drop") return response.destroy();
    if (fault === "login_page") return sendWebPage(response, 200, "Please log in");
    if (typeof fault === "number") return sendWebPage(response, fault, "Server Error");

    const upstream = forward({ agent, host: target.host, port, method, path: url, headers });
    upstream.on("error", () => response.destroy());
    if (fault === "cut_request") return upstream.write(firstHalf(body), () => upstream.destroy());
    const reply = await new Promise<IncomingMessage>((resolve) =>
      upstream.on("response", resolve).end(body),
    );
    const replyBody = await buffer(reply);
    await oneWay();

    if (fault === "hang_reply") return;
    if (fault === "lose_reply") return response.destroy();
    response.writeHead(reply.statusCode ?? 502, { ...reply.headers, connection: "keep-alive" });
    for await (const slice of down(fault === "cut_reply" ? firstHalf(replyBody) : replyBody)) {
      if (response.destroyed) return;
      traffic.bytesDown += slice.length;
      await new Promise((written) => response.write(slice, written));
    }
    return fault === "cut_reply" ? response.destroy() : response.end();
  }

  const servers: Server[] = [];
  async function listenFor(port: number): Promise<number> {
    const server = createServer({ keepAliveTimeout: 0 }, (request, response) => {
      relay(port, request, response).catch(() => response.destroy());
    });
    servers.push(server);
    await once(server.listen(0, LOOPBACK), "listening");
    return (server.address() as AddressInfo).port;
  }

  const dropAll = () => servers.forEach((server) => server.closeAllConnections());

  return {
    emulators: {
      host: LOOPBACK,
      authPort: await listenFor(target.authPort),
      firestorePort: await listenFor(target.firestorePort),
      functionsPort: await listenFor(target.functionsPort),
    },
    set(next) {
      conditions = next;
      clearInterval(drops);
      if (next.dropEveryMs) drops = setInterval(dropAll, next.dropEveryMs);
      traffic = { requests: 0, bytesUp: 0, bytesDown: 0 };
    },
    traffic: () => ({ ...traffic }),
    async close() {
      clearInterval(drops);
      agent.destroy();
      const closed = servers.map((server) => once(server.close(), "close"));
      dropAll();
      await Promise.all(closed);
    },
  };
}
