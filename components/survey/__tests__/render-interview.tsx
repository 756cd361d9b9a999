import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { InterviewPages } from "@/components/runner/interview-pages";
import { ProjectThemeProvider } from "@/components/runner/project-theme-provider";
import { DeviceContext } from "@/contexts/device-context";
import { ServicesContext } from "@/contexts/services-context";
import { systemClock } from "@/lib/device/system-clock";
import { checkProject, referencedFiles, resumeInterview, startInterview } from "@/lib/engine";
import { createLiveInterview } from "@/lib/services/interview/live-interview";

const BASICS = {
  id: "survey",
  licensee: 1,
  company: "agency",
  title: "Survey",
  fieldStart: "2020-01-01",
  fieldEnd: "2099-12-31",
};

function memoryInterviewStore() {
  let count = 0;
  return {
    save: jest.fn(async () => undefined),
    adopt: jest.fn(async (capture) => ({ ...capture, id: `media-${++count}` })),
    open: async (media) =>
      Object.fromEntries(
        media.map((file) => [file.id, { ...file, uri: file.sourceUri ?? file.localPath }]),
      ),
  };
}

/** An interview on the real engine, kept in memory. A stimulus is at `file:///stimuli/<ref>`. */
export function openInterview({ questions, clock = systemClock, content, recordings, ...fields }) {
  const checked = checkProject({ ...BASICS, pages: [{ id: "page", questions }], ...fields });
  if (!checked.ok) throw new Error(checked.problems.map(({ message }) => message).join("\n"));
  const { project } = checked;
  const run = content
    ? resumeInterview(project, content, { clock })
    : startInterview(project, { clock, rotationSeed: 1, today: "2027-03-28" });
  const interviewStore = { ...memoryInterviewStore(), recordings };
  const live = createLiveInterview(run, interviewStore);
  const stimuli = Object.fromEntries(
    referencedFiles(project).map(({ ref }) => [ref, `file:///stimuli/${ref}`]),
  );
  return {
    run,
    interviewStore,
    interview: { id: "interview", practice: false, project, stimuli, filmShapes: {}, live },
  };
}

/** The runner's pages, without the navigator around them. */
export async function renderInterview({ device, ...survey }) {
  const clock = device?.clock ?? systemClock;
  const { run, interviewStore, interview } = openInterview({ ...survey, clock });
  const { live } = interview;

  render(
    <GestureHandlerRootView>
      <ServicesContext value={{}}>
        <DeviceContext value={{ clock, ...device }}>
          <ProjectThemeProvider interview={interview}>
            <InterviewPages interview={interview} onPause={live.pause} />
          </ProjectThemeProvider>
        </DeviceContext>
      </ServicesContext>
    </GestureHandlerRootView>,
  );
  await act(async () => undefined);

  const press = (name) => act(async () => fireEvent.press(screen.getByRole("button", { name })));
  return {
    run,
    live,
    interviewStore,
    question: (id) => run.page().questions.find((shown) => shown.id === id),
    next: () => press(/^(Next|Finish)$/),
    back: () => press("Back"),
  };
}
