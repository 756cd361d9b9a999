import { StyleSheet, View } from "react-native";

import { Chip, IconButton, Notice, TextField } from "@/components/ui";
import { radius, space } from "@/constants/tokens";
import { assignmentsWording as wording } from "@/constants/wording/assignments";
import { evidenceWording } from "@/constants/wording/evidence";
import { useDevice } from "@/contexts/device-context";
import type { NoLocationReason } from "@/lib/protocol/evidence";

interface AssignmentSearchProps {
  readonly typed: string;
  readonly onType: (text: string) => void;
  /** Left out where the list cannot be ordered by distance. */
  readonly distance?: {
    readonly chosen: boolean;
    readonly waiting: NoLocationReason | null;
    readonly onToggle: () => void;
  };
}

export function AssignmentSearch({ typed, onType, distance }: AssignmentSearchProps) {
  const { openSettings } = useDevice();
  const waiting = distance?.chosen && distance.waiting;
  return (
    <>
      <View style={styles.row}>
        <TextField
          hideLabel
          role="searchbox"
          icon="search"
          label={wording.search}
          placeholder={wording.search}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          value={typed}
          onChangeText={onType}
          trailing={
            typed !== "" && (
              <IconButton icon="close" label={wording.clearSearch} onPress={() => onType("")} />
            )
          }
          style={styles.field}
        />
        {distance && (
          <Chip
            role="checkbox"
            icon={distance.chosen ? "navigate" : "navigate-outline"}
            label={wording.nearest}
            selected={distance.chosen}
            onPress={distance.onToggle}
            style={styles.chip}
          />
        )}
      </View>
      {waiting === "no_fix" && <Notice icon="locate-outline" message={wording.locating} />}
      {(waiting === "denied" || waiting === "switched_off") && (
        <Notice
          tone="warning"
          message={wording.locationOff}
          action={{ label: evidenceWording.openSettings, onPress: () => void openSettings() }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  field: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  chip: { borderRadius: radius.field },
});
