import { useEffect, useState } from "react";

import { loadProjectFont } from "@/components/runner/project-font";
import { useServices } from "@/contexts/services-context";
import type { Project } from "@/lib/engine";
import { openFont, openStimuli, type Stimuli } from "@/lib/services/interview/open-files";
import type { AccountServices } from "@/lib/services/open-account";

export interface ProjectDesign {
  readonly project: Pick<Project, "title" | "theme" | "languages" | "phrases">;
  readonly stimuli: Stimuli;
  readonly fontFamily?: string;
}

/** For a project that has left the device or cannot be read. */
const PLAIN_DESIGN: ProjectDesign = { project: { title: "" }, stimuli: {} };

async function openDesign({ projects, scope }: AccountServices, versionId: string | undefined) {
  if (!versionId) return null;
  const version = await projects.openVersion(versionId);
  const [stimuli, fontFamily] = await Promise.all([
    openStimuli(scope.files, version),
    openFont(scope.files, version).then(loadProjectFont),
  ]);
  return { project: version.project, stimuli, fontFamily };
}

/** The look of a downloaded version. The last one stays until another has been opened. */
export function useProjectDesign(versionId: string | undefined): ProjectDesign | null {
  const services = useServices();
  const [design, setDesign] = useState<ProjectDesign | null>(null);

  useEffect(() => {
    let wanted = true;
    void openDesign(services.account(), versionId)
      .catch(() => null)
      .then((opened) => wanted && setDesign((last) => opened ?? last ?? PLAIN_DESIGN));
    return () => {
      wanted = false;
    };
  }, [services, versionId]);

  return design;
}
