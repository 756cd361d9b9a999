import { useEffect, useState } from "react";

import { ConfirmDialog, Notice } from "@/components/ui";
import {
  describeUnsent,
  menuWording,
  signOutWording as wording,
} from "@/constants/wording/projects";
import { visitsWording } from "@/constants/wording/visits";
import { useServices } from "@/contexts/services-context";
import { useAttempt } from "@/hooks/use-attempt";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectUnsent, selectWaiting } from "@/store/interviews.slice";
import { selectLapsed } from "@/store/session.slice";
import { signOut } from "@/store/session.thunks";
import { selectVisitProgress } from "@/store/sync.slice";

interface SignOutDialogProps {
  readonly visible: boolean;
  readonly userName: string;
  readonly onCancel: () => void;
}

export function SignOutDialog({ visible, userName, onCancel }: SignOutDialogProps) {
  const dispatch = useAppDispatch();
  const unsentCount = useAppSelector((state) => selectUnsent(state).length);
  const finishedCount = useAppSelector((state) => selectWaiting(state).length);
  const visits = useAppSelector((state) => selectVisitProgress(state).waiting);
  const unsent = [
    unsentCount > 0 && describeUnsent(unsentCount, unsentCount - finishedCount),
    visits > 0 && visitsWording.unsent({ count: visits }),
  ].filter(Boolean);
  const attempt = useAttempt();
  const services = useServices();
  const lapsed = useAppSelector(selectLapsed);
  const [worksOffline, setWorksOffline] = useState(false);
  useEffect(
    () => void services.canSignInOffline().then(setWorksOffline),
    [services, visible, lapsed],
  );

  return (
    <ConfirmDialog
      visible={visible}
      icon="log-out-outline"
      title={wording.title}
      message={worksOffline ? wording.messageOffline : wording.message}
      confirmLabel={menuWording.signOut}
      busy={attempt.busy}
      onConfirm={() => attempt.run(() => dispatch(signOut()))}
      onCancel={onCancel}
      onHidden={attempt.reset}
    >
      {unsent.length > 0 && (
        <Notice tone="warning" title={unsent.join("\n")} message={wording.unsent({ userName })} />
      )}
      {attempt.failed && <Notice tone="danger" message={wording.failed} />}
    </ConfirmDialog>
  );
}
