import { checkProject, type Project } from "@/lib/engine";

import { HostError } from "../host-error";

/** The checked project, or an error with one line for each thing that keeps it from running. */
export function requireValid(definition: unknown, listRows?: Project["listRows"]): Project {
  const checked = checkProject(definition, { reportUnknownKeys: true, listRows });
  if (checked.ok) return checked.project;
  const errors = checked.problems.filter(({ severity }) => severity === "error");
  throw new HostError(errors.map(({ message }) => message).join("\n"));
}
