/** One write at a time. Changes made during a write are joined into the next. */
export function createSaveQueue(write: () => Promise<void>, report: (saved: boolean) => void) {
  let unsaved = false;
  let writing: Promise<boolean> | null = null;

  async function writeUntilSaved(): Promise<boolean> {
    // Waits, so that the tap that made the change is handled and drawn first.
    await Promise.resolve();
    try {
      while (unsaved) {
        unsaved = false;
        await write();
      }
    } catch {
      unsaved = true;
    }
    writing = null;
    const saved = !unsaved;
    report(saved);
    return saved;
  }

  /** Whether every change has reached the disk. After a failure it tries again. */
  const flush = () =>
    unsaved ? (writing ??= writeUntilSaved()) : (writing ?? Promise.resolve(true));

  return {
    flush,
    changed() {
      unsaved = true;
      void flush();
    },
  };
}
