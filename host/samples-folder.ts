import path from "node:path";

/** This file lies beside start.js, whose bundle gives every module that one `__dirname`. */
export const SAMPLES = path.join(__dirname, "..", "samples");
