import { ignoreSecondTap, Notice } from "@/components/ui";
import { newsWording as wording } from "@/constants/wording/project-news";
import type { ProjectCard } from "@/lib/db/project.types";
import type { ProjectNote } from "@/lib/protocol/project-list";
import { useAppDispatch } from "@/store/hooks";
import { markNoteRead } from "@/store/projects.thunks";

interface HostNoteProps {
  readonly note: ProjectNote;
  readonly onRead?: () => void;
}

export function HostNote({ note, onRead }: HostNoteProps) {
  return (
    <Notice
      icon="megaphone-outline"
      title={wording.note({ version: String(note.version) })}
      message={note.text}
      action={onRead && { label: wording.markRead, onPress: onRead }}
    />
  );
}

export function UnreadNotes({ project }: { readonly project: ProjectCard }) {
  const dispatch = useAppDispatch();

  function markRead({ at }: ProjectNote) {
    // New interview, or the next note, moves up under the finger.
    ignoreSecondTap();
    void dispatch(markNoteRead(project.id, at));
  }

  return project.unreadNotes?.map((note) => (
    <HostNote key={note.at} note={note} onRead={() => markRead(note)} />
  ));
}
