import { createContext, use } from "react";

export const LockedContext = createContext(false);

/** Whether a respondent has the device. Nothing may then lead out of the interview. */
export function useLocked(): boolean {
  return use(LockedContext);
}
