import type { IconName } from "@/components/ui/icon";
import type { Tone } from "@/constants/palette.types";
import { describeConfirmed, syncWording as words } from "@/constants/wording/sync";
import { visitsWording } from "@/constants/wording/visits";
import type { SendReport } from "@/lib/services/sync/send-report";
import { selectOnline } from "@/store/connection.slice";
import { useAppSelector } from "@/store/hooks";
import { selectPausedCount } from "@/store/interviews.slice";
import { selectSettings } from "@/store/settings.slice";

interface Headline {
  readonly tone: Tone;
  readonly icon: IconName;
  readonly title: string;
  readonly detail: string;
}

function whatHappensNext(online: boolean, automatic: boolean): string {
  if (online) return automatic ? words.onlineAutomatic : words.onlineManual;
  return automatic ? words.offlineAutomatic : words.offlineManual;
}

/** The state of sending in two lines, for the banner and the top of the sheet. */
export function useSendHeadline({ status, counts, interviews, visits }: SendReport): Headline {
  const online = useAppSelector(selectOnline);
  const paused = useAppSelector(selectPausedCount);
  const { autoSend } = useAppSelector(selectSettings);
  const unsentVisits = visitsWording.unsent({ count: visits.waiting });
  const unsent = counts.failed + counts.waiting;

  switch (status) {
    case "sending":
      return {
        tone: "info",
        icon: "arrow-up",
        title: words.sending,
        detail:
          interviews.length > 0
            ? words.sentOf({ sent: counts.sent, count: interviews.length })
            : unsentVisits,
      };
    case "failed":
      return {
        tone: "danger",
        icon: "alert",
        title: unsent > 0 ? words.notSent({ count: unsent }) : unsentVisits,
        detail: words.safeHere,
      };
    case "waiting":
      return {
        tone: "warning",
        icon: online ? "cloud-upload-outline" : "cloud-offline-outline",
        title: unsent > 0 ? words.waiting({ count: unsent }) : unsentVisits,
        detail: whatHappensNext(online, autoSend),
      };
    case "sent":
      return {
        tone: "success",
        icon: "checkmark",
        title: paused > 0 ? words.finishedSent : words.allSent,
        detail:
          counts.sent === 0
            ? visitsWording.confirmed({ count: visits.sent })
            : describeConfirmed(counts.sent, interviews.flatMap(({ files }) => files).length),
      };
    case "empty":
      return {
        tone: "success",
        icon: "cloud-done-outline",
        title: words.nothingToSend,
        detail: words.nothingWaits,
      };
  }
}
