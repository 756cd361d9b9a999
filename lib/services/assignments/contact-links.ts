import { withLatinDigits } from "@/lib/engine/text/digits";
import { coordinatesOf, type Assignment } from "@/lib/protocol/assignment";

/** A link for the phone's own map. It leaves the label out, since that may name a person. */
export function mapLink(assignment: Assignment, system: string): string | undefined {
  const place = coordinatesOf(assignment);
  const point = place && `${place.latitude},${place.longitude}`;
  const query = point ?? encodeURIComponent(assignment.address?.replace(/\s*\n\s*/g, ", ") ?? "");
  if (!query) return undefined;
  return system === "ios" ? `maps:?q=${query}` : `geo:${point ?? "0,0"}?q=${query}`;
}

/** A link for the dialler, with the first number of a cell such as "+44 (0)20 7946 0000, ext. 12". */
export function phoneLink({ phone = "" }: Assignment): string | undefined {
  const [written] = /\+?\d[\d\s()./\-–]*/.exec(withLatinDigits(phone).split("\n")[0] ?? "") ?? [];
  if (!written) return undefined;
  const dialled = written.startsWith("+") ? written.replace("(0)", "") : written;
  return `tel:${dialled.replace(/[^\d+]/g, "")}`;
}
