import { once } from "node:events";
import {
  connect,
  createServer,
  type IncomingHttpHeaders,
  type ServerHttp2Stream,
} from "node:http2";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";

import { EMULATORS } from "./emulator-settings";
import { createLink, LOOPBACK } from "./faulty-proxy";

const STATUS = { deadlineExceeded: 4, unavailable: 14 };
const MESSAGE_HEADER_BYTES = 5;
/** A reply to a query that holds a read time and no document. Firestore sends it to show progress. */
const PROGRESS_REPLY = Buffer.from("00000000041a020801", "hex");

interface Conditions {
  /** Shared by all replies. */
  readonly bitsPerSecond?: number;
  /** A call fails once the network has carried this much while it was open. It stands for time. */
  readonly deadlineBytes?: number;
  /** Whether a query with this many replies ends half way, in a progress reply and UNAVAILABLE. */
  readonly breaks?: (replies: number) => boolean;
}

function messagesIn(body: Buffer): Buffer[] {
  const messages = [];
  for (let at = 0; at < body.length;) {
    const end = at + MESSAGE_HEADER_BYTES + body.readUInt32BE(at + 1);
    messages.push(body.subarray(at, end));
    at = end;
  }
  return messages;
}

/** A bad network on loopback between the host's tool, which speaks gRPC, and the emulator. */
export async function startFaultyFirestore(conditions: Conditions) {
  const { bitsPerSecond, deadlineBytes = Infinity, breaks } = conditions;
  const emulator = connect(`http://${EMULATORS.host}:${EMULATORS.firestorePort}`);
  const down = createLink(() => bitsPerSecond);
  const seen = { bytes: 0, broken: 0, timedOut: 0 };

  async function relay(call: ServerHttp2Stream, headers: IncomingHttpHeaders) {
    const request = await buffer(call.iterator({ destroyOnReturn: false }));
    let trailers = {};
    const keepStatus = (sent: IncomingHttpHeaders) =>
      (trailers = { "grpc-status": sent["grpc-status"], "grpc-message": sent["grpc-message"] });
    const upstream = emulator
      .request(headers)
      .on("response", keepStatus)
      .on("trailers", keepStatus);
    const replies = messagesIn(await buffer(upstream.end(request)));

    if (headers[":path"]?.endsWith("/RunQuery") && breaks?.(replies.length)) {
      replies.splice(replies.length / 2, Infinity, PROGRESS_REPLY);
      trailers = { "grpc-status": STATUS.unavailable };
      seen.broken++;
    }
    call.respond({ "content-type": "application/grpc" }, { waitForTrailers: true });
    call.on("wantTrailers", () => call.sendTrailers(trailers));
    const deadline = seen.bytes + deadlineBytes;
    for (const reply of replies) {
      if (seen.bytes > deadline) {
        trailers = { "grpc-status": STATUS.deadlineExceeded };
        seen.timedOut++;
        break;
      }
      for await (const slice of down(reply)) {
        seen.bytes += slice.length;
        await new Promise((written) => call.write(slice, written));
      }
    }
    call.end();
  }

  const server = createServer().on("stream", (call, headers) => {
    call.on("error", () => undefined);
    relay(call, headers).catch(() => call.destroy());
  });
  server.on("session", (session) => emulator.once("close", () => session.destroy()));
  await once(server.listen(0, LOOPBACK), "listening");

  return {
    /** For FIRESTORE_EMULATOR_HOST. */
    address: `${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    seen,
    async close() {
      emulator.destroy();
      await once(server.close(), "close");
    },
  };
}
