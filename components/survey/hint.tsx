import { StyleSheet, View } from "react-native";

import { Icon, Pill, Text, type IconName } from "@/components/ui";
import { iconSize, space } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";

interface HintProps {
  readonly text: string;
  readonly icon?: IconName;
  /** How far the answer has got, such as "3 of 5". */
  readonly status?: string;
  /** Nothing is left to do. */
  readonly done?: boolean;
}

/** One line above a control that says how to answer. */
export function Hint({ text, icon, status, done }: HintProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} size={iconSize.small} color={colors.textMuted} />}
      <Text variant="support" muted style={styles.text}>
        {text}
      </Text>
      {status ? (
        <Pill
          label={status}
          tone={done ? "success" : "brand"}
          icon={done ? "checkmark" : undefined}
          style={styles.status}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // As high as the pill, so that nothing moves under a finger when the pill appears.
  row: { flexDirection: "row", alignItems: "center", gap: space.sm, minHeight: 26 },
  text: { flex: 1 },
  status: { alignSelf: "center", maxWidth: "50%" },
});
