import { useState } from "react";

import { Button } from "@/components/ui";
import { menuWording } from "@/constants/wording/projects";
import { useAppDispatch } from "@/store/hooks";
import { updateProjects } from "@/store/projects.thunks";

import { UpdateSheet } from "./update-sheet";

/** Update projects, on a screen that cannot go on without it. */
export function UpdateButton({ onClosed }: { readonly onClosed: () => void }) {
  const dispatch = useAppDispatch();
  const [shown, setShown] = useState(false);

  function update() {
    void dispatch(updateProjects());
    setShown(true);
  }

  return (
    <>
      <Button icon="cloud-download-outline" label={menuWording.update} onPress={update} />
      <UpdateSheet visible={shown} onClose={() => setShown(false)} onHidden={onClosed} />
    </>
  );
}
