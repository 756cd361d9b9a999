/**
 * One word of a command for bash or zsh, whatever the text holds. The page runs this function's
 * source on the reason that the host types, so it may use nothing outside itself.
 */
export function shellWord(text: string): string {
  return /^\w[\w.-]*$/.test(text) ? text : `'${text.replace(/['‘’‚‛]+/g, `'"$&"'`)}'`;
}

export interface CommandTarget {
  readonly firebase: string;
  readonly projectId: string;
  readonly interviewId: string;
}

/** The command, in the two parts between which further options go. */
export function reviewCommand(action: string, { firebase, projectId, interviewId }: CommandTarget) {
  const names = [projectId, interviewId];
  const words = names.map(shellWord).join(" ");
  const option = `--firebase ${shellWord(firebase)}`;
  // A device chooses the id, and one that starts with a dash would be read as an option.
  return names.some((name) => name.startsWith("-"))
    ? { start: `npm run host -- ${action} ${option}`, end: ` -- ${words}` }
    : { start: `npm run host -- ${action} ${words} ${option}`, end: "" };
}
