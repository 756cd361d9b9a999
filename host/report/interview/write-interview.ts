import { writeFile } from "node:fs/promises";

import type { Project } from "@/lib/engine";
import { languageView } from "@/lib/engine/interview/state";
import { memoize } from "@/lib/engine/memoize";

import type { ExportFolder } from "../../export/export-folder";
import type { LayoutVersion } from "../../export/layout";
import { createPersonalFilter } from "../../export/personal";
import type { NamedInterview } from "../../fieldwork/interview-facts";
import type { ReviewLog } from "../../review/reviewed-interviews";
import type { Fieldwork } from "../fieldwork/fieldwork.types";
import { pageFile } from "../fieldwork/listed-interview";
import type { ReadStimulus } from "../page/stimuli";
import { asAsked } from "./as-asked";
import { copyStimuli } from "./copy-stimuli";
import { interviewPage } from "./interview-page";
import { playableCopy } from "./playable-copy";
import { ROOT } from "./shown-interview";

export interface InterviewSource {
  /** The Firebase project, which the commands name. */
  readonly firebase: string;
  readonly versions: readonly LayoutVersion[];
  readonly log: ReviewLog;
  stimuliOf(version: Project): ReadStimulus;
  /** Saves the photos and recordings that have arrived, and gives their paths by media id. */
  saveMedia(
    interview: NamedInterview,
    folder: ExportFolder,
  ): Promise<{ readonly saved: ReadonlyMap<string, string> }>;
}

/** Returns a function that writes an interview's page, with all the files that it shows. */
export function createInterviewWriter(
  source: InterviewSource,
  fieldwork: Fieldwork,
  folder: ExportFolder,
) {
  const versions = new Map(
    source.versions.map(({ contentHash, project }) => [contentHash, project]),
  );
  const personal = createPersonalFilter([...versions.values()]);
  const stimuliOf = memoize((version: Project) =>
    copyStimuli(version, source.stimuliOf(version), folder),
  );
  const following = new Map(fieldwork.toReview.map(({ id }, at, all) => [id, all[at + 1]?.id]));

  return async (interview: NamedInterview): Promise<void> => {
    const { id, contentHash } = interview;
    const listed = fieldwork.byId.get(id);
    if (!listed) return;
    const version = versions.get(contentHash);
    const stimuli = version && (await stimuliOf(version));
    const files = new Map<string, string>();
    for (const [mediaId, name] of (await source.saveMedia(interview, folder)).saved)
      files.set(mediaId, ROOT + encodeURI(await playableCopy(name, folder)));

    const page = interviewPage({
      interview,
      listed,
      fieldwork,
      version,
      ...(version
        ? asAsked(version, interview)
        : { language: languageView(fieldwork.project), pages: [], unplaced: interview.answers }),
      files,
      stimulus: (ref = "") => (stimuli?.has(ref) ? ROOT + stimuli.get(ref) : undefined),
      isPersonal: (questionId) => personal.partOf(questionId) === "personal",
      steps: source.log.get(id) ?? [],
      firebase: source.firebase,
      nextFlaggedId: following.get(id),
    });
    await writeFile(folder.claim(pageFile(id)), page);
  };
}
