import { Pressable, StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";

import { Card, Notice, Text } from "@/components/ui";
import { opacity, space, target } from "@/constants/tokens";
import { settingsWording as wording } from "@/constants/wording/settings";
import { useAttempt } from "@/hooks/use-attempt";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectSettings, setAutoSend } from "@/store/settings.slice";

export function AutoSendCard() {
  const dispatch = useAppDispatch();
  const { autoSend } = useAppSelector(selectSettings);
  const attempt = useAttempt();
  const toggle = () => attempt.run(() => dispatch(setAutoSend(!autoSend)));
  return (
    <Card>
      {/* The whole row is a finger's target; screen readers and keyboards get the switch alone. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={toggle}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <View style={styles.words}>
          <Text variant="strong">{wording.autoSend}</Text>
          <Text variant="support" muted>
            {autoSend ? wording.autoSendOn : wording.autoSendOff}
          </Text>
        </View>
        <Switch aria-label={wording.autoSend} value={autoSend} onValueChange={toggle} />
      </Pressable>
      {attempt.failed && <Notice tone="danger" message={wording.notSaved} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.lg, minHeight: target.min },
  pressed: { opacity: opacity.pressed },
  words: { flex: 1, gap: space.xxs },
});
