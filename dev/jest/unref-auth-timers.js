// Firebase Auth does not clear a request's time-out when the network fails, as it does on purpose
// in these tests. That timer alone must not keep Node running. Any other leak still shows.
const SHORTEST_AUTH_TIMEOUT_MS = 30_000;
const startTimer = globalThis.setTimeout;

/** Jest would first read the source map of every caller, and Firebase's are large. */
function unmappedStack() {
  const { prepareStackTrace } = Error;
  Error.prepareStackTrace = (_error, frames) => frames.join();
  const { stack } = new Error();
  Error.prepareStackTrace = prepareStackTrace;
  return stack;
}

globalThis.setTimeout = new Proxy(startTimer, {
  apply(_target, _this, [callback, ms, ...rest]) {
    const timer = startTimer(callback, ms, ...rest);
    const isAuths = ms >= SHORTEST_AUTH_TIMEOUT_MS && unmappedStack().includes("NetworkTimeout");
    return isAuths ? timer.unref() : timer;
  },
});
