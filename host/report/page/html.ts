import type { html } from "hono/html";

/** `html` escapes every value that is put into it, except its own results and those of `raw`. */
export { html, raw } from "hono/html";

export type Html = ReturnType<typeof html>;
