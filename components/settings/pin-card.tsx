import { useState } from "react";

import { ChoosePinSheet } from "@/components/lock/choose-pin-sheet";
import { Button, Card, showToast, Text } from "@/components/ui";
import { pinWording as wording } from "@/constants/wording/lock";
import { useAppSelector } from "@/store/hooks";
import { selectHasPin } from "@/store/lock.slice";

export function PinCard() {
  const hasPin = useAppSelector(selectHasPin);
  const [choosing, setChoosing] = useState(false);
  return (
    <Card>
      <Button
        compact
        variant="tonal"
        icon="keypad-outline"
        label={hasPin ? wording.change : wording.choose}
        onPress={() => setChoosing(true)}
      />
      <Text variant="support" muted center>
        {wording.purpose}
      </Text>
      <ChoosePinSheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        onChosen={() => showToast(wording.saved)}
      />
    </Card>
  );
}
