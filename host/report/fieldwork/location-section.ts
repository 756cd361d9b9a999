import { orderBy } from "es-toolkit/array";

import { coordinatesOf, FAR_FLAG } from "@/lib/protocol/assignment";
import { countOf } from "@/utils/format";

import { html } from "../page/html";
import type { Fieldwork } from "./fieldwork.types";
import { GEOJSON_FILE } from "./geojson";
import type { ListedInterview } from "./listed-interview";
import { offsetPlot, overviewPlot, type Visit } from "./location-plots";
import { figureTable, interviewLink, lead, legend, note, type Section } from "./parts";
import { distance, figure } from "./words";

const FURTHEST_LISTED = 5;
const LOCATION_FLAGS = [FAR_FLAG, "mocked_location", "impossible_travel"];

function visitOf({ positions: [position], assignment, flags }: ListedInterview): Visit[] {
  const isSuspect = flags.some(({ code }) => LOCATION_FLAGS.includes(code));
  return position ? [{ position, place: assignment && coordinatesOf(assignment), isSuspect }] : [];
}

function furthest(interviews: readonly ListedInterview[]) {
  const measured = interviews.filter(({ distanceM }) => distanceM !== undefined);
  const rows = orderBy(measured, ["distanceM"], ["desc"])
    .slice(0, FURTHEST_LISTED)
    .map((it) => [
      interviewLink(it),
      it.interviewer,
      distance(it.distanceM ?? 0),
      distance(it.start?.accuracyM ?? 0),
    ]);
  const title = "Furthest from their assignments";
  return (
    rows.length > 0 &&
    html`<h3>${title}</h3>
      ${figureTable(title, ["Interview", "Interviewer", "Distance", "Accuracy"], rows)}`
  );
}

export function locationSection({ project, status, interviews }: Fieldwork): Section | null {
  const section = { id: "locations", title: "Locations" };
  const counted = interviews.filter(
    ({ practice, decision }) => !practice && decision !== "rejected",
  );
  const visits = counted.flatMap(visitOf);
  const places =
    status.assignments?.assignments.flatMap((it) => (!it.withdrawn && coordinatesOf(it)) || []) ??
    [];
  if (visits.length === 0 && !project.location) return null;
  if (visits.length + places.length === 0)
    return { ...section, body: lead("No interview has a position yet.") };

  const limitM = project.location?.maxDistanceM;
  const { plot, leftOut } = overviewPlot(visits, places);
  const offsets = offsetPlot(visits, limitM);
  const keys = legend([
    ["Interview", "dot"],
    visits.some(({ isSuspect }) => isSuspect) && ["Flagged for its position", "cross"],
    places.length > 0 && ["Assignment", "square"],
    offsets !== null && limitM !== undefined && [`The limit of ${distance(limitM)}`, "dashes"],
  ]);
  return {
    ...section,
    body: html`${counted.length > 0 && lead(`A position is known for ${figure(visits.length)} of ${countOf(counted.length, "interview")}.`)}
      <div class="plans">
        <div>
          <h3>The whole area</h3>
          ${plot}${leftOut > 0 && note(`Without ${countOf(leftOut, "position")} far outside it.`)}
        </div>
        ${
          offsets &&
          html`<div>
            <h3>Around their own assignments</h3>
            ${offsets.plot}${note(`The outer ring stands for ${distance(offsets.reachM)} or more.`)}
          </div>`
        }
      </div>
      ${keys}${furthest(counted)}${note(html`To see them on a map, open <a href="${GEOJSON_FILE}">${GEOJSON_FILE}</a> in a program such as QGIS.`)}`,
  };
}
