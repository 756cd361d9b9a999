import { multi } from "./multi";
import { single } from "./single";

export const basicTypes = { single, multi };
