import { StyleSheet, View } from "react-native";

import { Icon, Text, type IconName } from "@/components/ui";
import { space } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";

interface FactRowProps {
  readonly icon: IconName;
  readonly label: string;
  readonly value: string;
}

export function FactRow({ icon, label, value }: FactRowProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Icon name={icon} color={colors.link} />
      <View accessible style={styles.words}>
        <Text variant="support" muted>
          {label}
        </Text>
        <Text selectable>{value}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  words: { flex: 1 },
});
