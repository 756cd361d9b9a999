import { Notice, showToast } from "@/components/ui";
import { damagedWording as wording } from "@/constants/wording/interviews";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { recoverInterview, selectDamaged } from "@/store/interviews.slice";

/** An unreadable record names no project, so Projects and every project's list report it. */
export function DamagedNotice() {
  const dispatch = useAppDispatch();
  const damaged = useAppSelector(selectDamaged);
  if (damaged.length === 0) return null;

  const restorable = damaged.filter(({ hasCopy }) => hasCopy);
  const advice = damaged.some(({ newer }) => newer) ? wording.newer : wording.kept;
  const restore = () =>
    Promise.all(restorable.map(({ id }) => dispatch(recoverInterview(id)))).catch(() =>
      showToast(wording.failed, "danger"),
    );

  return (
    <Notice
      tone="warning"
      title={wording.title({ count: damaged.length })}
      message={restorable.length > 0 ? wording.hasCopy : advice}
      action={restorable.length > 0 ? { label: wording.restore, onPress: restore } : undefined}
    />
  );
}
