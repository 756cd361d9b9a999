import { Button, Card, EmptyState } from "@/components/ui";
import { useDevice } from "@/contexts/device-context";
import { useLocked } from "@/contexts/locked-context";
import { usePhrases } from "@/contexts/survey-context";
import { useAnnouncement } from "@/hooks/use-announcement";

export function PermissionNotice({ to }: { readonly to: "camera" | "microphone" }) {
  const phrases = usePhrases();
  const device = useDevice();
  const locked = useLocked();
  const advice = to === "camera" ? "permissionCamera" : "permissionMicrophone";
  useAnnouncement(phrases("permissionNeeded"));
  return (
    <Card>
      <EmptyState
        tone="warning"
        icon={to === "camera" ? "camera-outline" : "mic-off-outline"}
        title={phrases("permissionNeeded")}
        message={phrases(locked ? "permissionLocked" : advice)}
      >
        {!locked && (
          <Button
            icon="settings-outline"
            label={phrases("permissionSettings")}
            onPress={() => void device.openSettings()}
          />
        )}
      </EmptyState>
    </Card>
  );
}
