import { useEffect, useEffectEvent, useRef, useState } from "react";

import { haptics } from "@/components/ui";
import { useDevice } from "@/contexts/device-context";
import type { PhotoSource } from "@/lib/device/camera.types";
import type { FileStore } from "@/lib/device/file-store.types";
import { encodePhoto } from "@/lib/device/photo-encoder";
import { withPhoto } from "@/lib/engine/question-types/capture/snapshot";

import { useBeforeLeaving } from "../page-controls";
import type { InputProps } from "../question.types";
import { usePermission } from "./use-permission";

/** The camera's own file, our copy of it, and room to save the interview. */
const NEEDED_BYTES = 25_000_000;
const DISCARDED = "discarded-photo";

type PhotoFault = "captureNoRoom" | "photoFailed";

/** The picker's copy in the cache still has its location tag, and would outlive the interview. */
async function discardOriginal(files: FileStore, uri: string) {
  await files.adopt(uri, DISCARDED).finally(() => files.remove(DISCARDED));
}

export function usePhotoCapture({ question, actions }: InputProps<"snapshot">) {
  const { camera, files } = useDevice();
  const permission = usePermission(camera.permission);
  const [busy, setBusy] = useState(false);
  const [fault, setFault] = useState<PhotoFault | null>(null);
  const running = useRef<Promise<void>>(undefined);

  function run(work: () => Promise<void>) {
    if (running.current) return;
    setBusy(true);
    setFault(null);
    running.current = work()
      .catch(() => permission.recheck().then(() => setFault("photoFailed")))
      .finally(() => {
        actions.setProgress({ awaited: "" });
        running.current = undefined;
        setBusy(false);
      });
  }

  async function keep(uri: string | null, earlier: boolean, replaces: string) {
    if (uri === null) return;
    const file = await encodePhoto(uri);
    await actions.attach(file, (id, newest) => withPhoto(newest, { id, earlier, replaces }));
    haptics.success();
    await discardOriginal(files, uri).catch(() => undefined);
  }

  function take(source: PhotoSource, replaces = "") {
    run(async () => {
      if ((await files.freeBytes()) < NEEDED_BYTES) return setFault("captureNoRoom");
      // Android may kill the app behind the camera, so all that it needs afterwards is saved first.
      actions.setProgress({ awaited: source, replaces });
      if (await actions.saved())
        await keep(await camera.pick(source), source === "library", replaces);
    });
  }

  const recover = useEffectEvent(() => {
    const { awaited, replaces } = question.progress;
    if (!awaited) return;
    run(async () => keep(await camera.recoverPending(), awaited === "library", String(replaces)));
  });
  useEffect(() => recover(), []);
  useBeforeLeaving(() => running.current);

  return { take, busy, fault, denied: permission.denied };
}
