import type { DeviceCore } from "@/lib/device/device.types";

const never = new Promise<never>(() => {});

/**
 * One launch of the app on `device`. It is killed after `writes` writes, just before the next. From
 * then on, calls to the store or the files do nothing and never return.
 */
export function killableDevice<Device extends DeviceCore>(device: Device, writes = Infinity) {
  const { store, files } = device;
  let writesLeft = writes;
  let announce: (how: "killed") => void;
  const killed = new Promise<"killed">((resolve) => (announce = resolve));

  function kill() {
    writesLeft = -1;
    announce("killed");
    return never;
  }

  const read =
    <Args extends unknown[], Result>(call: (...args: Args) => Promise<Result>) =>
    (...args: Args) =>
      writesLeft < 0 ? never : call(...args);
  const write =
    <Args extends unknown[]>(call: (...args: Args) => Promise<void>) =>
    (...args: Args) =>
      writesLeft-- <= 0 ? kill() : call(...args);

  async function writeText(path: string, text: string) {
    if (writesLeft !== 0) return write(files.writeText)(path, text);
    void kill();
    await files.writeText(path, text.slice(0, text.length / 2));
    return never;
  }

  const launched: Device = {
    ...device,
    store: {
      ...store,
      getItem: read(store.getItem),
      setItem: write(store.setItem),
      removeItem: write(store.removeItem),
    },
    files: {
      ...files,
      read: read(files.read),
      writeText,
      append: write(files.append),
      adopt: write(files.adopt),
      move: write(files.move),
      remove: write(files.remove),
    },
  };
  return { device: launched, killed, kill: () => void kill() };
}
