import { Button, Card, EmptyState } from "@/components/ui";
import { useDevice } from "@/contexts/device-context";
import { useLocked } from "@/contexts/locked-context";
import { usePhrases, useRoom } from "@/contexts/survey-context";
import { useAnnouncement } from "@/hooks/use-announcement";

const NEEDS = {
  camera: { icon: "camera-outline", advice: "permissionCamera" },
  microphone: { icon: "mic-off-outline", advice: "permissionMicrophone" },
  location: { icon: "location-outline", advice: "permissionLocation" },
} as const;

const ROOMY_HEIGHT = 380;

export function PermissionNotice({ to }: { readonly to: keyof typeof NEEDS }) {
  const phrases = usePhrases();
  const device = useDevice();
  const { height } = useRoom();
  const locked = useLocked();
  const { icon, advice } = NEEDS[to];
  useAnnouncement(phrases("permissionNeeded"));
  return (
    <Card>
      <EmptyState
        compact={height < ROOMY_HEIGHT}
        tone="warning"
        icon={icon}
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
