import { useState, type ComponentProps } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { RunningInterview } from "@/components/runner/running-interview";
import { useLive } from "@/components/runner/use-live";
import { Button, ProgressBar, Sheet, Text } from "@/components/ui";
import { useDevice } from "@/contexts/device-context";
import { useLocked } from "@/contexts/locked-context";
import { useServices } from "@/contexts/services-context";
import { usePhrases } from "@/contexts/survey-context";
import { useAttempt } from "@/hooks/use-attempt";
import { useInterval } from "@/hooks/use-interval";
import { useInterviewing } from "@/hooks/use-interviewing";
import { isMediaRunning } from "@/hooks/use-running-media";
import { DEFAULT_IDLE_SEC } from "@/lib/engine/schema/self-completion.schema";
import { ASKING_SEC, watchPresence, type Presence } from "@/lib/services/lock/presence";

interface UnattendedInterviewProps extends ComponentProps<typeof RunningInterview> {
  /** The respondent has gone, and what they gave is saved. */
  readonly onFinished: () => void;
}

/** An interview on a stand. Once the device is unlocked, it carries on as an ordinary one. */
export function UnattendedInterview({ onFinished, ...running }: UnattendedInterviewProps) {
  const { interview } = running;
  const { live, project } = interview;
  const { clock } = useDevice();
  const { stand } = useServices().account();
  const locked = useLocked();
  const ended = useLive(live, (state) => state.ending !== null);
  const finishing = useAttempt();
  const [presence] = useState(() =>
    watchPresence({
      state: live.state,
      idleSec: project.selfCompletion?.idleSec ?? DEFAULT_IDLE_SEC,
      clock,
      isBusy: isMediaRunning,
    }),
  );
  useInterviewing();

  const finish = () =>
    finishing.run(async () => {
      if (await stand.finish(interview, presence.wasTouched())) onFinished();
      // Unsaved answers exist only on this screen, so it stays and tries again later.
      else presence.touch();
    });

  return (
    <View style={styles.fill} onTouchEnd={presence.touch} onTouchCancel={presence.touch}>
      <RunningInterview {...running} onDone={finish}>
        {locked && !finishing.busy && (
          <IdleWatch presence={presence} asks={!ended} onGone={finish} />
        )}
      </RunningInterview>
    </View>
  );
}

interface IdleWatchProps {
  readonly presence: Presence;
  readonly asks: boolean;
  readonly onGone: () => void;
}

/** Asks whether anyone is there, and reports when nobody answers. */
function IdleWatch({ presence, asks, onGone }: IdleWatchProps) {
  const phrases = usePhrases();
  const [asking, setAsking] = useState(false);
  const [count, setCount] = useState(ASKING_SEC);

  useInterval(() => {
    const left = presence.secondsLeft();
    const mustAsk = asks && left <= ASKING_SEC;
    if (left === 0) return onGone();
    if (mustAsk && !asking) Keyboard.dismiss();
    if (mustAsk) setCount(left);
    setAsking(mustAsk);
  }, 1000);

  function carryOn() {
    presence.touch();
    setAsking(false);
  }

  return (
    <Sheet
      visible={asking}
      title={phrases("stillThereTitle")}
      closeLabel={phrases("close")}
      onClose={carryOn}
    >
      <Text muted tabular>
        {phrases("stillThereMessage", { count })}
      </Text>
      <ProgressBar value={count / ASKING_SEC} label={phrases("stillThereTitle")} />
      <Button label={phrases("stillThere")} onPress={carryOn} />
      <Button variant="outlined" label={phrases("startAfresh")} onPress={onGone} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
