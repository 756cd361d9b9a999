import { emulatorBackend } from "@/dev/emulator-settings";
import { signInProblem } from "@/lib/services/sign-in-problem";

import { connectBackend } from "../backend";
import { fetchOrFail } from "../http";

afterEach(() => jest.restoreAllMocks());

const CAP_REACHED = JSON.stringify({ error: { details: { reason: "daily-cap" } } });

test.each([
  [200, "text/html", "<h1>Log in</h1>", { kind: "connection", reason: "web-page" }],
  [511, "text/html", "<h1>Log in</h1>", { kind: "connection", reason: "web-page" }],
  [503, "text/html", "<h1>Server Error</h1>", { kind: "server" }],
  [404, "text/html", "<h1>Page not found</h1>", { kind: "server", reason: "not-deployed" }],
  [429, "text/plain", "Rate exceeded.", { kind: "server" }],
  [429, "application/json", CAP_REACHED, { kind: "refused", reason: "daily-cap" }],
  [429, "application/json", CAP_REACHED.slice(0, 20), { kind: "connection" }],
])("a %i reply in %s that reads %s is %j", async (status, type, body, failure) => {
  const reply = new Response(body, { status, headers: { "content-type": type } });
  jest.spyOn(globalThis, "fetch").mockResolvedValue(reply);
  await expect(fetchOrFail("http://127.0.0.1/uploadMedia", {})).rejects.toMatchObject(failure);
});

test.each([
  [200, "connection"],
  [511, "connection"],
  [429, "server"],
  [500, "server"],
  [503, "server"],
  [404, "not-deployed"],
])("a web page with the status %i in reply to a sign-in is a %s problem", async (status, kind) => {
  const page = new Response("<h1>Error</h1>", { status, headers: { "content-type": "text/html" } });
  jest.spyOn(globalThis, "fetch").mockResolvedValue(page);
  const failure = await connectBackend(emulatorBackend(undefined))
    .issueToken({})
    .catch((error) => error);
  expect(signInProblem(failure, "")).toEqual({ kind });
});
