import { Tile } from "@/components/projects/tile";
import { assignmentsWording as wording } from "@/constants/wording/assignments";
import { commonWording } from "@/constants/wording/common";
import { useAssignments } from "@/hooks/use-assignments";

interface AssignmentsTileProps {
  readonly projectId: string;
  readonly onPress: () => void;
}

export function AssignmentsTile({ projectId, onPress }: AssignmentsTileProps) {
  const { list, failed } = useAssignments(projectId);

  function hint() {
    if (!list) return failed ? wording.unreadable : commonWording.loading;
    const { rows, counts } = list;
    const left = counts.open + counts.tried;
    return rows.length > 0 ? wording.toDo({ left, all: rows.length }) : wording.none;
  }
  return <Tile main icon="location" label={wording.title} hint={hint()} onPress={onPress} />;
}
