import { useState } from "react";
import { RefreshControl } from "react-native";

import { DamagedNotice } from "@/components/interviews/damaged-notice";
import { FieldworkSummary } from "@/components/projects/fieldwork-summary";
import { ProjectListCard } from "@/components/projects/project-list-card";
import { SignOutDialog } from "@/components/projects/sign-out-dialog";
import { ChangesBanner, ChangesSheet } from "@/components/projects/unseen-changes";
import { UpdateSheet } from "@/components/projects/update-sheet";
import { CardList } from "@/components/shared/card-list";
import { Lark } from "@/components/shared/lark";
import { Meadow } from "@/components/shared/meadow";
import { Screen } from "@/components/shared/screen";
import { LapsedSignIn } from "@/components/sign-in/lapsed-sign-in";
import { SyncBanner } from "@/components/sync/sync-banner";
import { Button, EmptyState, PopupMenu, type MenuItem } from "@/components/ui";
import { menuWording, projectsWording as wording } from "@/constants/wording/projects";
import { useTheme } from "@/contexts/theme-context";
import { useNow } from "@/hooks/use-now";
import { usePageMargins } from "@/hooks/use-page-margins";
import type { ProjectCard } from "@/lib/db/project.types";
import { startBlock } from "@/lib/services/start-block";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectProjects } from "@/store/projects.slice";
import { updateProjects } from "@/store/projects.thunks";
import { selectSession } from "@/store/session.slice";
import { sendData } from "@/store/sync.slice";

import type { ScreenProps } from "./navigation.types";

function startableFirst(projects: readonly ProjectCard[], now: number): ProjectCard[] {
  const isBlocked = (project: ProjectCard) => startBlock(project, now) !== null;
  return [...projects.filter((project) => !isBlocked(project)), ...projects.filter(isBlocked)];
}

export default function ProjectsScreen({ navigation }: ScreenProps<"Projects">) {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const { paddingHorizontal } = usePageMargins();
  const now = useNow();
  const session = useAppSelector(selectSession);
  const projects = useAppSelector(selectProjects);
  const [shown, setShown] = useState<"update" | "changes" | "sign-out" | null>(null);
  if (!session) return null;

  const open = (projectId: string) => navigation.navigate("Project", { projectId });
  const update = () => {
    void dispatch(updateProjects());
    setShown("update");
  };
  const menu: MenuItem[] = [
    { label: menuWording.update, icon: "cloud-download-outline", onPress: update },
    { label: menuWording.send, icon: "cloud-upload-outline", onPress: () => dispatch(sendData()) },
    {
      label: menuWording.settings,
      icon: "settings-outline",
      onPress: () => navigation.navigate("Settings"),
    },
    { label: menuWording.signOut, icon: "log-out-outline", onPress: () => setShown("sign-out") },
  ];

  return (
    <Screen
      title={wording.title}
      subtitle={`${session.userName} · ${session.company}`}
      leading={<Lark size={44} />}
      trailing={<PopupMenu items={menu} variant="tonal" endOffset={paddingHorizontal} />}
    >
      <CardList
        items={startableFirst(projects, now)}
        renderCard={(project) => <ProjectListCard project={project} onOpen={open} />}
        // The sheet shows the progress, so the pull's own spinner goes at once.
        refreshControl={
          <RefreshControl
            refreshing={false}
            onRefresh={update}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.raised}
          />
        }
        header={
          <>
            <LapsedSignIn />
            <DamagedNotice />
            {projects.length > 0 && <FieldworkSummary />}
            <SyncBanner />
            {shown !== "update" && <ChangesBanner onPress={() => setShown("changes")} />}
          </>
        }
        empty={
          <EmptyState
            picture={<Meadow width={240} />}
            title={wording.empty}
            message={wording.emptyHint}
          >
            <Button icon="cloud-download-outline" label={menuWording.update} onPress={update} />
          </EmptyState>
        }
      />
      <UpdateSheet visible={shown === "update"} onClose={() => setShown(null)} />
      <ChangesSheet visible={shown === "changes"} onClose={() => setShown(null)} />
      <SignOutDialog
        visible={shown === "sign-out"}
        userName={session.userName}
        onCancel={() => setShown(null)}
      />
    </Screen>
  );
}
