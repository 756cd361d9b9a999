import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui";
import { space } from "@/constants/tokens";
import { useTheme } from "@/contexts/theme-context";

/** Without text it is the gap between a group and the options that belong to none. */
export function GroupHeading({ text }: { readonly text: string }) {
  const { colors } = useTheme();
  if (!text) return <View style={styles.heading} />;
  return (
    <Text role="heading" variant="label" color={colors.link} style={styles.heading}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: space.sm } });
