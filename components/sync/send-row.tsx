import { StyleSheet, View } from "react-native";

import { kindPills } from "@/components/interviews/interview-facts";
import { Card, Pill, PillRow, Text } from "@/components/ui";
import { space, stroke } from "@/constants/tokens";
import { formatBytes, formatMoment } from "@/constants/wording/formats";
import { syncWording as words } from "@/constants/wording/sync";
import { useTheme } from "@/contexts/theme-context";
import type { FileReport, InterviewReport } from "@/lib/services/sync/send-report";

import { SendPart } from "./send-part";
import { STATUS_LOOK } from "./status-look";

const KIND_ICONS = { photo: "camera-outline", audio: "mic-outline" } as const;

/** "Photo · Q7", or "Photo 2 · Q7" when the question has several. */
function nameOf({ file }: FileReport, all: readonly FileReport[]): string {
  const siblings = all.filter((other) => other.file.questionId === file.questionId);
  const number = siblings.findIndex((other) => other.file === file) + 1;
  const suffix = siblings.length > 1 ? ` ${number}` : "";
  return `${words.kind[file.kind]}${suffix} · ${file.questionId}`;
}

function amountOf({ file, status, storedBytes }: FileReport): string {
  const size = formatBytes(file.sizeBytes);
  return status === "sending" ? words.bytesOf({ stored: formatBytes(storedBytes), size }) : size;
}

interface SendRowProps {
  readonly report: InterviewReport;
  readonly now: number;
}

/** One interview in the Sync sheet, with its answers and files nested under it. */
export function SendRow({ report: { interview, status, answers, files }, now }: SendRowProps) {
  const { colors } = useTheme();
  const began = formatMoment(interview.startedAt, now);
  const facts = [interview.label && began, interview.projectTitle];

  return (
    <Card testID="send-row" style={styles.card}>
      <View style={styles.head}>
        <View style={styles.names}>
          <Text variant="strong">{interview.label ?? began}</Text>
          <Text variant="caption" muted>
            {facts.filter(Boolean).join(" · ")}
          </Text>
          <PillRow>
            {kindPills(interview).map((pill) => (
              <Pill key={pill.label} {...pill} />
            ))}
          </PillRow>
        </View>
        <Pill {...STATUS_LOOK[status]} label={words.status[status]} style={styles.pill} />
      </View>
      {(files.length > 0 || status === "failed") && (
        <View style={[styles.parts, { borderColor: colors.outline }]}>
          <SendPart
            icon="document-text-outline"
            name={words.answers}
            amount={words.answerCount({ count: interview.answerCount })}
            status={answers}
            cause={interview.cause}
          />
          {files.map((each) => (
            <SendPart
              key={each.file.id}
              icon={KIND_ICONS[each.file.kind]}
              name={nameOf(each, files)}
              amount={amountOf(each)}
              status={each.status}
              cause={each.file.cause}
              fraction={each.storedBytes / each.file.sizeBytes}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, marginTop: space.sm },
  head: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 140, gap: space.xs },
  pill: { alignSelf: "center" },
  parts: { gap: 10, paddingTop: space.md, borderTopWidth: stroke.card },
});
