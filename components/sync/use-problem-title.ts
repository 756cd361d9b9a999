import { SEND_PROBLEMS } from "@/constants/wording/send-problems";
import { syncWording } from "@/constants/wording/sync";
import type { SendCause } from "@/lib/db/interview.types";
import { selectOnline } from "@/store/connection.slice";
import { useAppSelector } from "@/store/hooks";

/** Names a cause of failure. It says "No connection" only while the device has none. */
export function useProblemTitle() {
  const online = useAppSelector(selectOnline);
  return (cause: SendCause) =>
    cause === "offline" && online ? syncWording.notReached : SEND_PROBLEMS[cause].title;
}
