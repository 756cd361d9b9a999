import { lightFormat } from "date-fns/lightFormat";

import { fieldState, type Project } from "@/lib/engine";

export const today = () => lightFormat(new Date(), "yyyy-MM-dd");

export function describeFieldState(project: Project): string {
  return fieldState(project, today()).replace("_", " ");
}
