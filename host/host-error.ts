/** A failure that the host can act on. The tool prints its message alone, with no stack. */
export class HostError extends Error {}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
