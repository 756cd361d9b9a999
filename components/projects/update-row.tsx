import { StyleSheet, View } from "react-native";

import { Card, Pill, ProgressBar, Text, type PillProps } from "@/components/ui";
import { space } from "@/constants/tokens";
import { formatBytes } from "@/constants/wording/formats";
import { fileNameOf } from "@/constants/wording/project-problems";
import { projectsWording } from "@/constants/wording/projects";
import {
  changeLabels,
  describeOutcome,
  updateWording as wording,
} from "@/constants/wording/update";
import { useTheme } from "@/contexts/theme-context";
import type {
  DownloadProgress,
  ProjectChange,
  ProjectUpdate,
} from "@/lib/services/update/update.types";

import { HostNote } from "./host-notes";

const CHANGE_LOOKS: Record<ProjectChange, Omit<PillProps, "label">> = {
  new: { tone: "success", icon: "add-circle" },
  updated: { tone: "info", icon: "arrow-up-circle" },
  reopened: { tone: "success", icon: "lock-open" },
  unchanged: { tone: "neutral", icon: "checkmark" },
  closed: { tone: "warning", icon: "lock-closed" },
  withdrawn: { tone: "warning", icon: "remove-circle" },
  failed: { tone: "danger", icon: "alert-circle" },
};

interface UpdateRowProps {
  readonly project: ProjectUpdate;
  readonly running: boolean;
}

function statusOf({ download, outcome }: ProjectUpdate, running: boolean): string | null {
  if (outcome)
    return outcome.version === null ? null : projectsWording.version({ version: outcome.version });
  if (!running) return wording.unfinished;
  if (!download?.filesTotal) return wording.waiting;
  return wording.files({
    done: download.filesDone,
    count: download.filesTotal,
    size: formatBytes(download.bytesDone),
  });
}

/** Progress is counted in files, because a web file's size is unknown until its download begins. */
function shareDone({ filesDone, filesTotal, active }: DownloadProgress): number {
  const begun = active.map(({ receivedBytes, sizeBytes }) =>
    sizeBytes ? receivedBytes / sizeBytes : 0,
  );
  return begun.reduce((sum, share) => sum + share, filesDone) / filesTotal;
}

function UpdateRow({ project, running }: UpdateRowProps) {
  const { colors } = useTheme();
  const { title, download, outcome } = project;
  const status = statusOf(project, running);
  const remark = outcome && describeOutcome(outcome);
  return (
    <Card role="listitem" style={styles.card}>
      <Text variant="strong">{title}</Text>
      <View style={styles.status}>
        {outcome && <Pill label={changeLabels[outcome.change]} {...CHANGE_LOOKS[outcome.change]} />}
        {status ? (
          <Text variant="support" muted tabular>
            {status}
          </Text>
        ) : null}
      </View>
      {remark ? (
        <Text variant="support" color={outcome.problem ? colors.danger.ink : colors.textMuted}>
          {remark}
        </Text>
      ) : null}
      {outcome?.notes.map((note) => (
        <HostNote key={note.at} note={note} />
      ))}
      {running && !outcome && download && download.filesTotal > 0 && (
        <>
          <ProgressBar label={title} value={shareDone(download)} />
          <View>
            {download.active.map(({ ref, receivedBytes, sizeBytes }) => (
              <View key={ref} style={styles.line}>
                <Text variant="caption" muted numberOfLines={1} style={styles.words}>
                  {fileNameOf(ref)}
                </Text>
                <Text variant="caption" muted tabular>
                  {sizeBytes === null
                    ? formatBytes(receivedBytes)
                    : wording.bytesOf({
                        received: formatBytes(receivedBytes),
                        size: formatBytes(sizeBytes),
                      })}
                </Text>
              </View>
            ))}
          </View>
        </>
      )}
    </Card>
  );
}

function needOfAttention({ outcome }: ProjectUpdate): number {
  if (outcome?.problem) return 0;
  return outcome?.change === "unchanged" && outcome.notes.length === 0 ? 2 : 1;
}

interface UpdateRowsProps {
  readonly projects: readonly ProjectUpdate[];
  readonly running?: boolean;
}

/** Rows keep their places while an update runs. Afterwards failures lead and unchanged rows follow. */
export function UpdateRows({ projects, running = false }: UpdateRowsProps) {
  if (projects.length === 0) return null;
  const rank = running ? () => 0 : needOfAttention;
  const sorted = [...projects].sort((a, b) => rank(a) - rank(b) || a.title.localeCompare(b.title));
  return (
    <View role="list" style={styles.rows}>
      {sorted.map((project) => (
        <UpdateRow key={project.id} project={project} running={running} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.sm },
  card: { gap: 6, padding: space.md },
  // As high as a pill, so that the row does not jump when its outcome comes.
  status: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: space.sm,
    minHeight: 26,
  },
  line: { flexDirection: "row", gap: space.md },
  words: { flex: 1 },
});
