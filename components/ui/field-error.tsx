import { StyleSheet, View } from "react-native";

import { iconSize, space } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";
import { useAnnouncement } from "@/hooks/use-announcement";

import { LineIcon } from "./line-icon";
import { Text } from "./text";

export function FieldError({ message }: { readonly message: string }) {
  const { ink } = useTheme().colors.danger;
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.row}>
      <LineIcon name="alert-circle" size={iconSize.small} color={ink} />
      <Text variant="support" color={ink} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.xs },
  message: { flex: 1 },
});
