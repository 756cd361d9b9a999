import { StyleSheet, View } from "react-native";

import { Section } from "@/components/shared/section";
import { Card, Icon, Pill, PillRow, Text, type PillProps } from "@/components/ui";
import { space } from "@/constants/tokens";
import { formatMoment } from "@/constants/wording/formats";
import { rejectionWording } from "@/constants/wording/rejections";
import { visitsWording as wording } from "@/constants/wording/visits";
import { useTheme } from "@/contexts/theme-context";
import type { AssignmentEvent } from "@/lib/protocol/assignment";
import { useAppSelector } from "@/store/hooks";
import { selectRejection } from "@/store/rejections.slice";

import { APPOINTMENT_LOOK, eventName, type PillContext } from "./assignment-facts";

type Context = Pick<PillContext, "now" | "outcomes">;

function HistoryEntry({ event, now, outcomes }: Context & { readonly event: AssignmentEvent }) {
  const { colors } = useTheme();
  const { kind, at, appointmentAt, cancelled, byColleague, note } = event;
  const rejection = useAppSelector((state) => selectRejection(state, event.id));
  const remark = note ?? rejection?.reason;
  const pills: PillProps[] = [];
  if (appointmentAt) pills.push({ ...APPOINTMENT_LOOK, label: formatMoment(appointmentAt, now) });
  if (cancelled === "rejected") pills.push({ tone: "danger", label: rejectionWording.rejected });
  if (cancelled === "deleted") pills.push({ icon: "trash-outline", label: wording.deleted });
  if (byColleague) pills.push({ icon: "people-outline", label: wording.byColleague });

  return (
    <View accessible testID="history-entry" style={styles.entry}>
      <Icon
        name={kind === "visit" ? "footsteps-outline" : "chatbubbles-outline"}
        color={colors.link}
      />
      <View style={styles.words}>
        <View>
          <Text variant="strong">{eventName(event, outcomes)}</Text>
          <Text variant="support" muted>
            {formatMoment(at, now)}
          </Text>
        </View>
        {pills.length > 0 && (
          <PillRow>
            {pills.map((pill) => (
              <Pill key={pill.label} {...pill} />
            ))}
          </PillRow>
        )}
        {remark ? <Text selectable>{remark}</Text> : null}
      </View>
    </View>
  );
}

/** Every visit and interview, newest first. */
export function AssignmentHistory({
  events,
  ...context
}: Context & { readonly events: readonly AssignmentEvent[] }) {
  return (
    <Section title={wording.history}>
      <Card style={styles.card}>
        {events.length === 0 && <Text muted>{wording.noHistory}</Text>}
        {[...events].reverse().map((event) => (
          <HistoryEntry key={event.id} event={event} {...context} />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  entry: { flexDirection: "row", alignItems: "flex-start", gap: space.md },
  words: { flex: 1, gap: space.xs },
});
