import { coordinatesOf, type Coordinates } from "@/lib/protocol/assignment";

import type { AssignmentProgress } from "../../assignments/assignment-tally";
import { pageFile, type ListedInterview } from "./listed-interview";

export const GEOJSON_FILE = "locations.geojson";

const point = ({ latitude, longitude }: Coordinates, properties: object) => ({
  type: "Feature",
  geometry: { type: "Point", coordinates: [longitude, latitude] },
  properties,
});

function assignmentPoints(assignment: AssignmentProgress) {
  const { id, label, interviewer, state, withdrawn } = assignment;
  const place = coordinatesOf(assignment);
  return place
    ? [
        point(place, {
          kind: "assignment",
          assignment_id: id,
          label,
          interviewer,
          state,
          withdrawn,
        }),
      ]
    : [];
}

const interviewPoints = (interview: ListedInterview) =>
  interview.positions.map((position) =>
    point(position, {
      kind: position.kind,
      question: position.question,
      interview_id: interview.id,
      assignment_id: interview.assignmentId,
      label: interview.label,
      interviewer: interview.interviewer,
      outcome: interview.outcome,
      review_decision: interview.decision,
      flags: interview.flags.map(({ code }) => code).join(" "),
      time: position.at,
      accuracy_m: position.accuracyM,
      mocked: position.mocked,
      distance_m: position.kind === "start" ? interview.distanceM : undefined,
      page: pageFile(interview.id),
    }),
  );

function* points(
  interviews: readonly ListedInterview[],
  assignments: readonly AssignmentProgress[],
) {
  for (const assignment of assignments) yield* assignmentPoints(assignment);
  for (const interview of interviews) if (!interview.practice) yield* interviewPoints(interview);
}

/** Gives the file in pieces: every assignment, and every position of a real interview. */
export function* geoJson(
  interviews: readonly ListedInterview[],
  assignments: readonly AssignmentProgress[] = [],
): Generator<string> {
  yield '{"type":"FeatureCollection","features":[';
  let separator = "";
  for (const feature of points(interviews, assignments)) {
    yield separator + JSON.stringify(feature);
    separator = ",";
  }
  yield "]}";
}
