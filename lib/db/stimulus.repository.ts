import { shortHash } from "@/utils/short-hash";

import type { AccountScope } from "./account-scope";
import { recordFile, recordKind } from "./record";

const WANTED_RECORD = recordKind<readonly string[]>();

export type StimulusRepository = ReturnType<typeof createStimulusRepository>;

/**
 * Pictures, sounds, videos, logos and fonts. A whole file is named after its bytes and never
 * changes. A download is named by a key that stands for one version of one source.
 */
export function createStimulusRepository({ files, path }: AccountScope) {
  const folders = {
    whole: path("stimuli"),
    partial: path("downloads/partial"),
    /** For each finished download, the path of the file that it produced. */
    receipts: path("downloads/receipts"),
    /** For each project, the keys of its newest version, which may not be whole yet. */
    wanted: path("downloads/wanted"),
  };
  const partialPath = (key: string) => `${folders.partial}/${key}`;
  const receiptPath = (key: string) => `${folders.receipts}/${key}`;
  const read = (file: string) => files.readText(file).catch(() => null);
  const wantedBy = (name: string) => recordFile(WANTED_RECORD, files, `${folders.wanted}/${name}`);

  async function keepOnly(folder: string, keep: (name: string) => boolean): Promise<string[]> {
    const names = await files.list(folder);
    const unwanted = names.filter((name) => !keep(name));
    await Promise.all(unwanted.map((name) => files.remove(`${folder}/${name}`)));
    return names.filter(keep);
  }

  return {
    partialPath,

    /** The path of a finished download, if its file is still whole. */
    async find(key: string, sizeBytes: number | null): Promise<string | null> {
      const file = await read(receiptPath(key));
      const size = file && (await files.size(file));
      return size && size === (sizeBytes ?? size) ? file : null;
    },

    async finish(key: string, name: string): Promise<string> {
      const [partial, file] = [partialPath(key), `${folders.whole}/${name}`];
      await files.writeText(receiptPath(key), file);
      // Replacing is not atomic, and an interview may be showing this very file.
      const alreadyThere = (await files.size(file)) === (await files.size(partial));
      await (alreadyThere ? files.remove(partial) : files.move(partial, file));
      return file;
    },

    /** Protects these downloads from clean-ups, so that an interrupted update can resume. */
    async want(projectId: string, keys: readonly string[]) {
      const wanted = wantedBy(shortHash(projectId));
      const sorted = [...keys].sort();
      if (((await wanted.read()).record ?? []).join() !== sorted.join()) await wanted.write(sorted);
    },

    async wantOnlyFor(projectIds: readonly string[]) {
      const projects = new Set(projectIds.map(shortHash));
      const others = (await files.list(folders.wanted)).filter((name) => !projects.has(name));
      await Promise.all(others.map((name) => wantedBy(name).remove()));
    },

    /** Removes everything but these files and the downloads that are wanted. */
    async removeAllBut(pathsInUse: readonly string[]) {
      const wanted = new Set<string>();
      for (const name of await files.list(folders.wanted)) {
        const { status, record: keys } = await wantedBy(name).read();
        if (status === "newer") return;
        keys?.forEach((key) => wanted.add(key));
      }

      const receipts = new Map<string, string | null>();
      for (const key of await files.list(folders.receipts)) {
        receipts.set(key, await read(receiptPath(key)));
      }
      const kept = new Set([...pathsInUse, ...[...wanted].map((key) => receipts.get(key))]);

      await keepOnly(folders.partial, (key) => wanted.has(key));
      await keepOnly(folders.receipts, (key) => kept.has(receipts.get(key)));
      await keepOnly(folders.whole, (name) => kept.has(`${folders.whole}/${name}`));
    },
  };
}
