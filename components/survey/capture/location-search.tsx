import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useReveal } from "@/components/media/use-reveal";
import { Button, Card, Notice, ProgressBar, Spinner, Text } from "@/components/ui";
import { iconSize, space } from "@/constants/tokens";
import { useDevice } from "@/contexts/device-context";
import { usePhrases } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import { useForegroundChange } from "@/hooks/use-foreground-change";
import { useStayAwake } from "@/hooks/use-stay-awake";
import type { Fix } from "@/lib/device/locator.types";
import { watchLocation } from "@/lib/services/evidence/watch-location";

/** After this long a less accurate fix takes over, because the interviewer may have walked on. */
const BEST_FIX_LASTS_MS = 20_000;

interface LocationSearchProps {
  readonly wantedM: number;
  readonly onAccept: (fix: Fix) => void;
  readonly onCancel: () => void;
}

/** Watches the location for as long as it is shown, and accepts the first fix that is good enough. */
export function LocationSearch({ wantedM, onAccept, onCancel }: LocationSearchProps) {
  const phrases = usePhrases();
  const device = useDevice();
  const { colors } = useTheme();
  const view = useReveal(true);
  const [best, setBest] = useState<Fix | null>(null);
  const [switchedOff, setSwitchedOff] = useState(false);
  const [inFront, setInFront] = useState(true);

  const onFix = useEffectEvent((fix: Fix) => {
    if (fix.accuracyM <= wantedM) onAccept(fix);
    else if (!best || fix.accuracyM <= best.accuracyM || fix.at - best.at > BEST_FIX_LASTS_MS)
      setBest(fix);
  });
  useStayAwake(true);
  useForegroundChange((isInFront) => {
    setInFront(isInFront);
    setBest(null);
  });
  useEffect(() => {
    if (!inFront) return;
    return watchLocation(device, {
      onFix: (fix) => onFix(fix),
      onWaiting: (reason) => setSwitchedOff(reason === "switched_off"),
    });
  }, [device, inFront]);

  return (
    <View ref={view} collapsable={false} style={styles.search}>
      <Card>
        <View style={styles.head}>
          <Spinner
            size={iconSize.tile}
            label={phrases("locationSearching")}
            color={colors.accent}
          />
          <View style={styles.words}>
            <Text aria-live="polite" variant="heading" tabular>
              {best
                ? phrases("locationAccuracy", { metres: best.accuracyM })
                : phrases("locationSearching")}
            </Text>
            <Text variant="support" muted>
              {phrases("locationAim", { metres: wantedM })}
            </Text>
          </View>
        </View>
        <ProgressBar
          value={best ? Math.sqrt(wantedM / best.accuracyM) : 0}
          label={phrases("locationSearching")}
        />
        {switchedOff && !best && <Notice tone="warning" message={phrases("locationSwitchedOff")} />}
      </Card>
      <View style={styles.buttons}>
        <Button
          compact
          variant="tonal"
          label={phrases("cancel")}
          onPress={onCancel}
          style={styles.button}
        />
        <Button
          compact
          icon="checkmark"
          label={phrases("locationAccept")}
          disabled={!best}
          onPress={() => best && onAccept(best)}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  search: { gap: space.md },
  head: { flexDirection: "row", alignItems: "center", gap: space.md },
  words: { flex: 1, gap: space.xxs },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  button: { flexGrow: 1 },
});
