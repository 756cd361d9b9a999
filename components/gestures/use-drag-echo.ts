import { useState } from "react";
import { scheduleOnRN } from "react-native-worklets";

function createDragEcho() {
  let justEnded = false;
  // The click comes in the same task as the release, however long the drop takes to draw.
  const noteForThisTask = () => {
    justEnded = true;
    setTimeout(() => (justEnded = false));
  };
  const noteDragEnd = () => {
    "worklet";
    scheduleOnRN(noteForThisTask);
  };
  return { noteDragEnd, isEcho: () => justEnded };
}

/** A drag with a mouse ends in a click on whatever it began on. This tells it from a real press. */
export function useDragEcho() {
  const [echo] = useState(createDragEcho);
  return echo;
}
