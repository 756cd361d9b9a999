import { useEffect, useRef } from "react";

import { useForegroundChange } from "@/hooks/use-foreground-change";

import { soundFocus } from "./sound-focus";

interface Player {
  readonly playing: boolean;
  play(): void;
  pause(): void;
}

/** Makes a player give way to other sounds, to the microphone and to leaving the app. */
export function useSoleSound(player: Player) {
  // A phone's player throws once it is released, and a play may be waiting for a save.
  const released = useRef(false);

  useEffect(() => {
    released.current = false;
    // An idle player is left alone, since pausing one resets the audio session on iOS.
    const leave = soundFocus.join(() => player.playing && player.pause());
    return () => {
      released.current = true;
      leave();
    };
  }, [player]);
  useForegroundChange((inFront) => !inFront && player.pause());

  return {
    play() {
      if (!released.current && !player.playing && soundFocus.makeRoom()) player.play();
    },
    pause: () => player.pause(),
  };
}
