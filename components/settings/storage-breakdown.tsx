import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui";
import { radius, space } from "@/constants/tokens";
import { formatBytes } from "@/constants/wording/formats";
import { storageWording as wording } from "@/constants/wording/settings";
import { useTheme } from "@/contexts/theme-context";
import type { StorageUse } from "@/lib/services/sync/storage.service";

export function StorageBreakdown({ totalBytes, unsentBytes, sentBytes, freeBytes }: StorageUse) {
  const { colors } = useTheme();
  const projectBytes = Math.max(0, totalBytes - unsentBytes - sentBytes);
  const parts = [
    { label: wording.projects, bytes: projectBytes, color: colors.accent },
    { label: wording.unsent, bytes: unsentBytes, color: colors.warning.ink },
    { label: wording.sent, bytes: sentBytes, color: colors.success.ink },
  ];
  return (
    <>
      <View style={styles.headline}>
        <Text variant="title" testID="storage-used">
          {formatBytes(totalBytes)}
        </Text>
        <Text variant="support" muted>
          {wording.free({ size: formatBytes(freeBytes) })}
        </Text>
      </View>
      <View aria-hidden style={[styles.bar, totalBytes === 0 && { backgroundColor: colors.track }]}>
        {parts
          .filter(({ bytes }) => bytes > 0)
          .map(({ label, bytes, color }) => (
            <View key={label} style={[styles.share, { flexGrow: bytes, backgroundColor: color }]} />
          ))}
      </View>
      <View style={styles.legend}>
        {parts.map(({ label, bytes, color }) => (
          <View key={label} accessible style={styles.entry}>
            <View style={[styles.dot, { backgroundColor: color }]} />
            <Text variant="support" style={styles.label}>
              {label}
            </Text>
            <Text variant="label" tabular>
              {formatBytes(bytes)}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: space.md,
  },
  bar: {
    flexDirection: "row",
    gap: space.xxs,
    height: 10,
    borderRadius: radius.round,
    overflow: "hidden",
  },
  share: { minWidth: 6 },
  legend: { gap: space.sm, marginBottom: space.xs },
  entry: { flexDirection: "row", alignItems: "center", gap: space.sm },
  dot: { width: 10, height: 10, borderRadius: radius.round },
  label: { flex: 1 },
});
