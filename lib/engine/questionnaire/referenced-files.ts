import { isFileList } from "../lists/file-lists";
import { questionType } from "../question-types";
import type { Project } from "../schema/project.schema";
import { createParamResolver } from "./param-resolver";

export interface ReferencedFile {
  /** As written: a web address, or a path beside the questionnaire. */
  readonly ref: string;
  /** A project runs without its font, but not without the others. */
  readonly role: "stimulus" | "logo" | "font";
}

/** Every file that a project needs on the device, each once. */
export function referencedFiles(project: Project): ReferencedFile[] {
  const files = new Map<string, ReferencedFile>();
  const add = (ref: string | undefined, role: ReferencedFile["role"] = "stimulus") => {
    if (ref) files.set(ref, { ref, role });
  };
  const resolver = createParamResolver({ text: () => "", onFile: add });

  add(project.theme?.fontUrl, "font");
  add(project.theme?.logoUrl, "logo");
  for (const list of Object.values(project.lists ?? {}))
    if (!isFileList(list)) for (const item of list) add(item.imageRef);
  for (const page of project.pages) {
    for (const ref of page.mediaRefs ?? []) add(ref);
    for (const { type, mediaRefs, options, params } of page.questions) {
      for (const ref of mediaRefs) add(ref);
      for (const item of [...options, ...(params.columns ?? [])]) add(item.imageRef);
      questionType(type).resolve(params, resolver);
    }
  }
  return [...files.values()];
}
