/** Results go to standard output, so that they can be piped. */
export function print(text = ""): void {
  process.stdout.write(`${text}\n`);
}

/** Everything about the run itself goes to standard error. */
export function note(text: string): void {
  process.stderr.write(`${text}\n`);
}

/** Text from a device could otherwise carry escape sequences into the host's terminal. */
export function oneLine(text: string): string {
  return text.replace(/\p{Cc}+/gu, " ");
}
