import { colord } from "colord";

import { projectPalette } from "@/constants/project-palette";
import type { Problem, Project } from "@/lib/engine";

/** Nobody sees a smaller step than this in red, green or blue, out of 255. */
const LEAST_VISIBLE_STEP = 12;

function looksSame(one: string, other: string): boolean {
  const [a, b] = [colord(one).toRgb(), colord(other).toRgb()];
  return [a.r - b.r, a.g - b.g, a.b - b.b].every((step) => Math.abs(step) < LEAST_VISIBLE_STEP);
}

/** Warnings about each place where the runner cannot use one of the theme's colours as given. */
export function adjustedColors({ theme = {} }: Project): Pick<Problem, "severity" | "message">[] {
  const { primaryColor, backgroundColor } = theme;
  const { bars, link, accent } = projectPalette(theme);
  const messages: string[] = [];
  if (bars) {
    messages.push(
      `theme.backgroundColor: ${backgroundColor} is too strong to read on, so it fills the header and the footer, and the questions stand on white`,
    );
  }
  if (primaryColor && !looksSame(primaryColor, link)) {
    const marks = looksSame(primaryColor, accent) ? "" : ` and marks ${accent.toUpperCase()}`;
    messages.push(
      `theme.primaryColor: ${primaryColor} has too little contrast with the page, so coloured text is ${link.toUpperCase()}${marks}; the Next button keeps it`,
    );
  }
  return messages.map((message) => ({ severity: "warning", message }));
}
