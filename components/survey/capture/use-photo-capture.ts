import { useEffect, useEffectEvent, useRef, useState } from "react";

import { haptics } from "@/components/ui";
import { useDevice } from "@/contexts/device-context";
import { useBeforeLeaving } from "@/contexts/page-controls-context";
import { CameraRefused, type PhotoSource } from "@/lib/device/camera.types";
import { encodePhoto } from "@/lib/device/photo-encoder";
import { withPhoto } from "@/lib/engine/question-types/capture/snapshot";
import { discardCached } from "@/lib/services/recording/discard-cached";

import type { InputProps } from "../question.types";
import { usePermission } from "./use-permission";

/** The camera's own file, our copy of it, and room to save the interview. */
const NEEDED_BYTES = 25_000_000;
/** Android does not say whose photo it kept, so this file names the last request of any interview. */
const LAST_REQUEST = "last-photo-request";

type PhotoFault = "captureNoRoom" | "photoFailed" | "permissionNeeded";

export function usePhotoCapture({ question, actions }: InputProps<"snapshot">) {
  const { camera, files, randomId } = useDevice();
  const permission = usePermission(camera.permission);
  const [busy, setBusy] = useState(false);
  const [fault, setFault] = useState<PhotoFault | null>(null);
  const running = useRef<Promise<void>>(undefined);

  function run(work: () => Promise<void>) {
    if (running.current) return;
    setBusy(true);
    setFault(null);
    running.current = work()
      .catch(async (error: unknown) => {
        await permission.recheck();
        setFault(error instanceof CameraRefused ? "permissionNeeded" : "photoFailed");
      })
      .finally(() => {
        actions.setProgress({ awaited: "" });
        running.current = undefined;
        setBusy(false);
      });
  }

  async function keep(uri: string | null, earlier: boolean, replaces: string) {
    if (uri === null) return;
    const file = await encodePhoto(uri).finally(() => discardCached(files, uri));
    await actions.attach(file, (id, newest) => withPhoto(newest, { id, earlier, replaces }));
    haptics.success();
  }

  function take(source: PhotoSource, replaces = "") {
    run(async () => {
      if ((await files.freeBytes()) < NEEDED_BYTES) return setFault("captureNoRoom");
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
    run(async () => {
      if ((await files.readText(LAST_REQUEST)) !== request) return;
      await keep(await camera.recoverPending(), awaited === "library", String(replaces));
    });
  });
  useEffect(() => recover(), []);
  useBeforeLeaving(() => running.current);

  return { take, busy, fault, denied: permission.denied };
}
