import { useEffect, useEffectEvent, useRef, useState } from "react";

import { haptics } from "@/components/ui";
import { useDevice } from "@/contexts/device-context";
import { useBeforeLeaving } from "@/contexts/page-controls-context";
import { CameraRefused, CameraStuck, type PhotoSource } from "@/lib/device/camera.types";
import { discardCached } from "@/lib/device/discard-cached";
import { encodePhoto } from "@/lib/device/photo-encoder";
import { withPhoto } from "@/lib/engine/question-types/capture/snapshot";

import type { InputProps } from "../question.types";
import { usePermission } from "./use-permission";

/** The camera's own file, our copy of it, and room to save the interview. */
const NEEDED_BYTES = 25_000_000;
/** Android does not say whose photo it kept, so this file names the last request of any interview. */
const LAST_REQUEST = "last-photo-request";

type FaultCause =
  "captureNoRoom" | "photoFailed" | "photoLost" | "cameraStuck" | "permissionNeeded";

interface PhotoFault {
  readonly cause: FaultCause;
  /** The photo that was to be retaken, or "" for a new photo. */
  readonly replaces: string;
}

function causeOf(error: unknown): FaultCause {
  if (error instanceof CameraStuck) return "cameraStuck";
  return error instanceof CameraRefused ? "permissionNeeded" : "photoFailed";
}

export function usePhotoCapture({ question, actions }: InputProps<"snapshot">) {
  const { camera, files, randomId } = useDevice();
  const permission = usePermission(camera.permission);
  const [busy, setBusy] = useState(false);
  const [fault, setFault] = useState<PhotoFault | null>(null);
  const running = useRef<Promise<void>>(undefined);

  function run(replaces: string, work: () => Promise<FaultCause | void>) {
    if (running.current) return;
    setBusy(true);
    setFault(null);
    running.current = work()
      .catch(async (error: unknown) => {
        await permission.recheck();
        return causeOf(error);
      })
      .then((cause) => setFault(cause ? { cause, replaces } : null))
      .finally(() => {
        actions.setProgress({ awaited: "" });
        running.current = undefined;
        setBusy(false);
      });
  }

  async function keep(uri: string | null, earlier: boolean, replaces: string) {
    if (uri === null) return;
    const file = await encodePhoto(uri, files).finally(() => discardCached(files, uri));
    await actions.attach(file, (id, newest) => withPhoto(newest, { id, earlier, replaces }));
    haptics.success();
  }

  function take(source: PhotoSource, replaces = "") {
    run(replaces, async () => {
      if ((await files.freeBytes()) < NEEDED_BYTES) return "captureNoRoom";
      // Android may kill the app behind the camera, so all that it needs afterwards is saved first.
      const request = randomId();
      await files.writeText(LAST_REQUEST, request);
      actions.setProgress({ awaited: source, replaces, request });
      if (await actions.saved())
        await keep(await camera.pick(source), source === "library", replaces);
    });
  }

  const recover = useEffectEvent(() => {
    const { awaited, replaces, request } = question.progress;
    if (!awaited) return;
    run(String(replaces), async () => {
      const isLastRequest = (await files.readText(LAST_REQUEST)) === request;
      const uri = isLastRequest ? await camera.recoverPending().catch(() => null) : null;
      await keep(uri, awaited === "library", String(replaces)).finally(camera.emptyCache);
      if (uri === null) return "photoLost";
    });
  });
  useEffect(() => recover(), []);
  useBeforeLeaving(() => running.current);

  return { take, busy, fault, denied: permission.denied };
}
