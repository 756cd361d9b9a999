import { Linking, Platform, StyleSheet, View } from "react-native";

import { SummaryCard } from "@/components/shared/summary-card";
import { Button, IconBadge, Pill, PillRow, showToast, Text } from "@/components/ui";
import { space } from "@/constants/tokens";
import { assignmentsWording as wording } from "@/constants/wording/assignments";
import { useTheme } from "@/contexts/theme-context";
import { useLayout } from "@/hooks/use-layout";
import type { AssignmentRow } from "@/lib/services/assignments/assignment-list";
import { mapLink, phoneLink } from "@/lib/services/assignments/contact-links";

import { assignmentLook, assignmentPills, type PillContext } from "./assignment-facts";

const handOver = (link: string) =>
  Linking.openURL(link).catch(() => showToast(wording.noApp, "warning"));

/** Who or what it is, where it stands, and the ways to get there or call. */
export function AssignmentSummary({
  row,
  ...context
}: PillContext & { readonly row: AssignmentRow }) {
  const { assignment } = row;
  const { hasLargeText } = useLayout();
  // A pink or grey pill would not stand out from the card's tint.
  const onTint = { backgroundColor: useTheme().colors.page };
  const links = [
    { icon: "map-outline", label: wording.map, link: mapLink(assignment, Platform.OS) } as const,
    { icon: "call-outline", label: wording.call, link: phoneLink(assignment) } as const,
  ].flatMap(({ link, ...button }) =>
    link ? { ...button, onPress: () => void handOver(link) } : [],
  );

  return (
    <SummaryCard>
      <View style={styles.head}>
        {!hasLargeText && <IconBadge {...assignmentLook(row)} />}
        <View style={styles.words}>
          <Text role="heading" variant="heading" selectable>
            {assignment.label}
          </Text>
          {assignment.address ? (
            <Text variant="support" muted selectable>
              {assignment.address}
            </Text>
          ) : null}
        </View>
      </View>
      <PillRow>
        {assignmentPills(row, context).map((pill, place) => (
          <Pill key={place} {...pill} style={(!pill.tone || pill.tone === "brand") && onTint} />
        ))}
      </PillRow>
      {links.length > 0 && (
        <View style={styles.links}>
          {links.map((button) => (
            <Button key={button.icon} compact variant="outlined" style={styles.link} {...button} />
          ))}
        </View>
      )}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: "row", alignItems: "center", gap: space.md },
  words: { flex: 1 },
  links: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  link: { flexGrow: 1 },
});
