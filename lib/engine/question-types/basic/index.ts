import { date } from "./date";
import { matrix } from "./matrix";
import { multi } from "./multi";
import { note } from "./note";
import { numeric } from "./numeric";
import { open } from "./open";
import { scale } from "./scale";
import { single } from "./single";
import { time } from "./time";

export const basicTypes = { single, multi, open, numeric, date, time, scale, matrix, note };
