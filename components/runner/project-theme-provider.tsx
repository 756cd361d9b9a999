import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";

import { ThemeProvider } from "@/components/ui";
import { projectPalette } from "@/constants/project-palette";
import {
  FilmShapesContext,
  LanguageContext,
  MediaContext,
  StimuliContext,
} from "@/contexts/survey-context";
import { useTheme } from "@/contexts/theme-context";
import type { LanguageView, Theme } from "@/lib/engine";
import type { Stimuli } from "@/lib/services/interview/open-files";
import type { OpenedInterview } from "@/lib/services/interview/runner.types";

import { useLive } from "./use-live";

interface ProjectThemeProviderProps {
  readonly interview: OpenedInterview;
  readonly fontFamily?: string;
  readonly children: ReactNode;
}

function paletteOf(theme: Theme = {}) {
  return theme.primaryColor || theme.backgroundColor ? projectPalette(theme) : undefined;
}

interface ProjectDesignProviderProps {
  readonly project: { readonly theme?: Theme };
  readonly language: LanguageView;
  readonly stimuli: Stimuli;
  readonly fontFamily?: string;
  readonly children: ReactNode;
}

/** The project's colours, font, language and files, for everything that a respondent sees. */
export function ProjectDesignProvider(props: ProjectDesignProviderProps) {
  const { project, language, stimuli, fontFamily, children } = props;
  const appColors = useTheme().colors;
  const palette = paletteOf(project.theme) ?? appColors;
  return (
    <ThemeProvider
      palette={palette}
      fontFamily={fontFamily}
      direction={language.rightToLeft ? "rtl" : "ltr"}
    >
      <StatusBar style={palette.dark ? "light" : "dark"} />
      <LanguageContext value={language}>
        <StimuliContext value={stimuli}>{children}</StimuliContext>
      </LanguageContext>
    </ThemeProvider>
  );
}

/** The project's design, with the language and the recorded files of a running interview. */
export function ProjectThemeProvider({
  interview,
  fontFamily,
  children,
}: ProjectThemeProviderProps) {
  const { live, project, stimuli, filmShapes } = interview;
  const language = useLive(live, (state) => state.language);
  const media = useLive(live, (state) => state.media);
  return (
    <ProjectDesignProvider
      project={project}
      language={language}
      stimuli={stimuli}
      fontFamily={fontFamily}
    >
      <FilmShapesContext value={filmShapes}>
        <MediaContext value={media}>{children}</MediaContext>
      </FilmShapesContext>
    </ProjectDesignProvider>
  );
}
