import { Notice } from "@/components/ui";
import { useDevice } from "@/contexts/device-context";
import { useAnnouncement } from "@/hooks/use-announcement";

import { usePhrases } from "../survey-context";

export function PermissionNotice({ to }: { readonly to: "camera" | "microphone" }) {
  const phrases = usePhrases();
  const device = useDevice();
  useAnnouncement(phrases("permissionNeeded"));
  return (
    <Notice
      tone="warning"
      icon={to === "camera" ? "camera-outline" : "mic-off-outline"}
      title={phrases("permissionNeeded")}
      message={phrases(to === "camera" ? "permissionCamera" : "permissionMicrophone")}
      action={{ label: phrases("permissionSettings"), onPress: () => void device.openSettings() }}
    />
  );
}
