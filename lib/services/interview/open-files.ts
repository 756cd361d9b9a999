import type { MediaFile } from "@/lib/db/interview.types";
import { LIST_PREFIX } from "@/lib/db/list.repository";
import type { DownloadedVersion } from "@/lib/db/project.types";
import { ADTS_CONTENT_TYPE } from "@/lib/device/adts";
import type { FileStore } from "@/lib/device/file-store.types";
import { own } from "@/lib/engine";
import { isAuditFile } from "@/lib/protocol/evidence";

import { seekableCopy } from "../recording/seekable-copy";
import type { MediaLibrary } from "./live-interview.types";

/** Local addresses, by the name that the questionnaire gives each file. */
export type Stimuli = Readonly<Record<string, string>>;

const TTF_AND_OTF_SIGNATURES = ["\0\x01\0\0", "true", "OTTO"];

/** A file that is gone is left out, so that its question can say so while the rest still runs. */
async function openEach<Item, Opened>(
  items: readonly Item[],
  open: (item: Item) => Promise<[string, Opened]>,
) {
  const ends = await Promise.allSettled(items.map(open));
  return Object.fromEntries(ends.flatMap((end) => (end.status === "fulfilled" ? [end.value] : [])));
}

export function openStimuli(files: FileStore, version: DownloadedVersion): Promise<Stimuli> {
  const stimuli = Object.entries(version.files).filter(([ref]) => !ref.startsWith(LIST_PREFIX));
  return openEach(stimuli, async ([ref, path]) => [ref, await files.uri(path)]);
}

export function filmShapesByUri({ filmShapes = {} }: DownloadedVersion, stimuli: Stimuli) {
  return Object.fromEntries(
    Object.entries(filmShapes).map(([ref, shape]) => [own(stimuli, ref) ?? ref, shape]),
  );
}

/** The audit's files are left out, since nobody may play them on the device. */
export function openMedia(files: FileStore, media: readonly MediaFile[]): Promise<MediaLibrary> {
  const ofAnswers = media.filter((file) => !isAuditFile(file));
  return openEach(ofAnswers, async ({ id, localPath, contentType, waveform }) => {
    // Without room for the copy the recording still plays, though Android cannot seek in it.
    const path =
      contentType === ADTS_CONTENT_TYPE
        ? await seekableCopy(files, localPath).catch(() => localPath)
        : localPath;
    return [id, { uri: await files.uri(path), contentType, waveform }];
  });
}

/** Only TTF and OTF get an address, because loading another format can crash a phone. */
export async function openFont(files: FileStore, version: DownloadedVersion) {
  const path = own(version.files, version.project.theme?.fontUrl ?? "");
  if (!path) return null;
  const firstBytes = await files.read(path, 0, 4).catch(() => []);
  return TTF_AND_OTF_SIGNATURES.includes(String.fromCharCode(...firstBytes))
    ? files.uri(path)
    : null;
}
