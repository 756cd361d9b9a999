import type { IconName } from "@/components/ui/icon";
import type { Tone } from "@/constants/palette.types";
import type { SendStatus } from "@/lib/services/sync/send-report";

export const STATUS_LOOK: Record<SendStatus, { readonly tone: Tone; readonly icon: IconName }> = {
  failed: { tone: "danger", icon: "alert-circle" },
  sending: { tone: "info", icon: "arrow-up-circle-outline" },
  waiting: { tone: "warning", icon: "time-outline" },
  sent: { tone: "success", icon: "checkmark-circle" },
};
