import { LanguageButton } from "@/components/language/language-button";
import { Card, Text } from "@/components/ui";
import { languageWording as wording } from "@/constants/wording/language";

export function LanguageCard() {
  return (
    <Card>
      <LanguageButton variant="tonal" />
      <Text variant="support" muted center>
        {wording.hint}
      </Text>
    </Card>
  );
}
