import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { LockedPage } from "@/components/lock/locked-page";
import { ProjectDesignProvider } from "@/components/runner/project-theme-provider";
import { useRunnerMargins } from "@/components/runner/use-runner-margins";
import { OptionRow } from "@/components/survey/option-row";
import { Button, Notice, Text } from "@/components/ui";
import { maxWidth, radius, space } from "@/constants/tokens";
import { useLanguageCode, usePhrases, useStimulusUri } from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import { useAttempt } from "@/hooks/use-attempt";
import { useLayout } from "@/hooks/use-layout";
import { createPhrases } from "@/lib/engine";
import { firstLanguage, isRightToLeft } from "@/lib/engine/text/languages";
import { languageName } from "@/utils/language-name";

import type { ProjectDesign } from "./use-project-design";

/** More languages than this stand in two columns. */
const ONE_COLUMN = 3;

interface WelcomePageProps {
  readonly design: ProjectDesign;
  /** No further interview can start. */
  readonly closed: boolean;
  readonly onStart: (language: string) => Promise<void>;
}

/** What a stand shows between respondents. */
export function WelcomePage(props: WelcomePageProps) {
  const { project } = props.design;
  const [code, setCode] = useState(firstLanguage(project));
  const language = {
    code,
    rightToLeft: isRightToLeft(code),
    phrases: createPhrases(project, code),
  };
  return (
    <ProjectDesignProvider {...props.design} language={language}>
      <LockedPage>
        <Welcome {...props} onChooseLanguage={setCode} />
      </LockedPage>
    </ProjectDesignProvider>
  );
}

function Welcome(props: WelcomePageProps & { readonly onChooseLanguage: (code: string) => void }) {
  const { design, closed, onStart, onChooseLanguage } = props;
  const { title, theme, languages = [] } = design.project;
  const phrases = usePhrases();
  const language = useLanguageCode();
  const logo = useStimulusUri(theme?.logoUrl);
  const { colors } = useTheme();
  const { isTablet } = useLayout();
  const { isShort } = useRunnerMargins();
  const starting = useAttempt();

  return (
    <View style={[styles.page, isShort && styles.sideBySide]}>
      <View style={[styles.greeting, isShort && styles.half]}>
        {logo && (
          <View style={colors.bars && [styles.plate, { backgroundColor: colors.bars.page }]}>
            <Image
              source={logo}
              accessibilityLabel=""
              contentFit="contain"
              style={isTablet && !isShort ? styles.largeLogo : styles.logo}
            />
          </View>
        )}
        <Text variant="strong" muted center>
          {title}
        </Text>
        <View style={[styles.rule, { backgroundColor: colors.accent }]} />
        <Text role="heading" variant="display" center>
          {phrases(closed ? "surveyClosedTitle" : "welcomeTitle")}
        </Text>
        <Text muted center>
          {phrases(closed ? "surveyClosedMessage" : "welcomeMessage")}
        </Text>
      </View>
      {!closed && (
        <View style={[styles.actions, isShort && styles.half]}>
          {languages.length > 1 && (
            <View role="radiogroup" aria-label={phrases("language")} style={styles.languages}>
              {languages.map((code) => (
                <View
                  key={code}
                  style={languages.length > ONE_COLUMN ? styles.halfRow : styles.wholeRow}
                >
                  <OptionRow
                    compact
                    code={code}
                    label={languageName(code)}
                    chosen={code === language}
                    onChoose={onChooseLanguage}
                  />
                </View>
              ))}
            </View>
          )}
          {starting.failed && <Notice tone="danger" message={phrases("surveyUnavailable")} />}
          <Button
            label={phrases("welcomeStart")}
            trailingIcon="arrow-forward"
            busy={starting.busy}
            onPress={() => starting.run(() => onStart(language))}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: "center", justifyContent: "center", gap: space.xxl },
  sideBySide: { flexDirection: "row" },
  half: { flex: 1 },
  greeting: { alignItems: "center", gap: space.md, width: "100%", maxWidth: maxWidth.sheet },
  // A logo is drawn for the client's background, so it keeps that behind it.
  plate: { padding: space.lg, borderRadius: radius.tile },
  logo: { width: 220, height: 72 },
  largeLogo: { width: 400, height: 140 },
  rule: {
    width: space.xxxl,
    height: space.xs,
    marginVertical: space.sm,
    borderRadius: radius.round,
  },
  actions: { gap: space.lg, width: "100%", maxWidth: maxWidth.form },
  wholeRow: { width: "100%" },
  halfRow: { flexGrow: 1, flexBasis: "40%" },
  languages: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
