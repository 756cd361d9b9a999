import { z } from "zod";

import { contentHash, FIRST_FORMAT, LIMITS, neededFormat, storedSize } from "@/lib/engine";
import { documentIdSchema } from "@/lib/protocol/ids";
import { nameKey } from "@/lib/protocol/login";
import { paths } from "@/lib/protocol/paths";
import { MAX_NOTE_LENGTH } from "@/lib/protocol/project-list";
import { archiveContent } from "@/server/archive";
import { saveFilmShapes } from "@/server/film-shapes";
import { releaseHeldWork } from "@/server/holding-area";
import { asStored, isRetired, ownerOf } from "@/server/project-access";
import { withNote } from "@/server/project-notes";
import { openRecounter } from "@/server/recount";

import type { Host } from "../connection";
import { HostError } from "../host-error";
import { readLocalLists, type LocalLists } from "../lists/local-lists";
import { findLocalFiles } from "../questionnaire/local-files";
import { requireValid } from "../questionnaire/require-valid";
import type { ReportProgress } from "../terminal/progress";
import { recordEarlierGrants } from "../users/earlier-grants";
import { measureFilms } from "./measure-films";
import { contentConcerns, fieldworkConcerns } from "./publishing-concerns";
import { requireOwnId } from "./require-own-id";
import { hashFiles, listUploads, stimulusUpload, uploadFiles } from "./upload-files";

/** Room for the document's path and for what its archived copy adds. */
const OVERHEAD_BYTES = 1024;

interface PublishRequest {
  /** The questionnaire file, parsed. */
  readonly definition: unknown;
  /** Where the files lie that it refers to. */
  readonly folder: string;
  /** Its lists from files, if they have been read already. */
  readonly lists?: LocalLists;
  /** Asked before a change that could spoil collected answers. Without it, the answer is no. */
  readonly confirm?: (concerns: readonly string[]) => Promise<boolean>;
  /** Tells interviewers what changed. */
  readonly note?: string;
  readonly report?: ReportProgress;
}

export interface Published {
  readonly projectId: string;
  readonly version: number;
  readonly contentHash: string;
  readonly content: "new" | "changed" | "unchanged";
  readonly uploadedFiles: number;
}

async function prepare({ definition, folder, lists: read }: PublishRequest) {
  const bare = requireValid(definition);
  const localLists = read ?? (await readLocalLists(bare, folder));
  const project = localLists.listRows ? requireValid(definition, localLists.listRows) : bare;
  if (!documentIdSchema.safeParse(project.id).success) throw new HostError("id: is too long");
  const local = await findLocalFiles(project, folder);
  if (local.problems.length > 0)
    throw new HostError(local.problems.map(({ message }) => message).join("\n"));

  const hashed = await hashFiles(local.files);
  const files = hashed.map(({ location: _location, ...file }) => file);
  const lists = listUploads(project, localLists);
  const listFiles = Object.fromEntries(lists.map(({ name, published }) => [name, published]));
  const {
    $schema: _schema,
    files: _files,
    listFiles: _listFiles,
    interviewers: _interviewers,
    ...written
  } = z.record(z.string(), z.unknown()).parse(JSON.parse(JSON.stringify(definition)));
  const formatVersion = neededFormat(project);
  // The document is stored as written, except that the fields which queries and rules compare are
  // normalised.
  const document = {
    ...written,
    id: project.id,
    licensee: project.licensee,
    company: nameKey(project.company),
    ...(project.interviewers && { interviewers: project.interviewers.map(nameKey) }),
    // Format 1 is not written, so that an unchanged questionnaire keeps its content hash.
    ...(formatVersion > (project.formatVersion ?? FIRST_FORMAT) && { formatVersion }),
    ...(files.length > 0 && { files }),
    ...(lists.length > 0 && { listFiles }),
  };
  if (storedSize(document) + OVERHEAD_BYTES > LIMITS.projectBytes) {
    throw new HostError("With its list of files, the project is over the limit of 1 MiB.");
  }
  const uploads = [
    ...hashed.map((file) => stimulusUpload(project.id, file)),
    ...lists.map(({ upload }) => upload),
  ];
  return { project: { ...project, files }, document, hashed, uploads };
}

/** Files are uploaded before the project, so that no device ever sees an incomplete version. */
export async function publishProject(host: Host, request: PublishRequest): Promise<Published> {
  const note = request.note?.trim();
  if (note && note.length > MAX_NOTE_LENGTH) {
    throw new HostError(
      `The note has ${note.length} characters, and the limit is ${MAX_NOTE_LENGTH}.`,
    );
  }
  const { project, document, hashed, uploads } = await prepare(request);
  const doc = host.db.doc(paths.project(project.id));
  const before = await doc.get();
  const published = before.data();
  const hash = contentHash(document);
  const publishedHash = published ? contentHash(published) : null;

  await requireOwnId(host, published, project);
  const concerns = [
    ...(published ? fieldworkConcerns(published, project) : []),
    ...(hash === publishedHash ? [] : await contentConcerns(host, publishedHash, project)),
  ];
  if (concerns.length > 0 && !(await request.confirm?.(concerns))) {
    throw new HostError(
      "Nothing was published. Give a new meaning a new id or code, or agree with --yes.",
    );
  }

  const lastVersion = z.coerce.number().int().catch(1).parse(published?.version);
  const version = published
    ? Math.max(project.version, lastVersion + (hash === publishedHash ? 0 : 1))
    : project.version;
  const staysRetired = published && isRetired(published) && project.status === "closed";
  const next = asStored({ ...document, version, ...(staysRetired && { retired: true }) });

  const uploadedFiles = await uploadFiles(host, uploads, request.report);
  await saveFilmShapes(host.db, project.id, await measureFilms(hashed));
  await archiveContent(host.db, project.id, next, { fielded: false });
  if (published) await recordEarlierGrants(host, ownerOf(published));
  await host.db.runTransaction(async (transaction) => {
    const notesDoc = host.db.doc(paths.projectNotes(project.id));
    const [now, notes] = await transaction.getAll(doc, notesDoc);
    if (now?.updateTime?.valueOf() !== before.updateTime?.valueOf()) {
      throw new HostError(`Somebody changed "${project.id}" just now. Publish again.`);
    }
    transaction.set(doc, next);
    if (note)
      transaction.set(notesDoc, withNote(ownerOf(next), notes?.data(), { text: note, version }));
  });
  await releaseHeldWork(host.db, project, project.id);
  if (published && project.quotas?.length) {
    await (await openRecounter(host.db, project.id, hash)).catchUp();
  }

  const content = !published ? "new" : hash === publishedHash ? "unchanged" : "changed";
  return { projectId: project.id, version, contentHash: hash, content, uploadedFiles };
}
