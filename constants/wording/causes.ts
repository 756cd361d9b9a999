import type { FileTrouble, ProjectProblem } from "@/lib/db/project.types";
import type { SignInProblem } from "@/lib/services/sign-in-problem";
import type { StartBlock } from "@/lib/services/start-block";
import type { UpdateStop } from "@/lib/services/update/update.types";
import { countOf, formatBytes, formatDay } from "@/utils/format";

const TELL_HOST = "Please tell your project host.";
const MAKE_ROOM = "Delete sent local data in Settings, or free some space, and update again.";

/** `again` is for an account that is signed in and has to renew its sign-in. */
export function describeSignInProblem(problem: SignInProblem, { again = false } = {}): string {
  switch (problem.kind) {
    case "refused":
      return "Login data not accepted";
    case "connection":
      return again ? "Connection needed to sign in again" : "Connection needed for first sign-in";
    case "throttled":
      return `Too many attempts. Try again in ${countOf(problem.retryAfterSec, "second")}.`;
    case "server":
      return "The server has a fault and could not check your login data. Try again in a moment.";
    case "device":
      return "This device could not save the sign-in. Free some space and try again.";
  }
}

/** "poster.jpg" from a path or a web address. */
export function fileNameOf(ref: string): string {
  const name = ref
    .replace(/\/*([?#].*)?$/, "")
    .split("/")
    .at(-1);
  return name ? name.replaceAll("%20", " ") : ref;
}

const FILE_TROUBLES: Record<FileTrouble, (name: string) => string> = {
  connection: (name) =>
    `The connection failed while ${name} was downloading. Update again to carry on.`,
  "web-page": (name) =>
    `A web page came instead of ${name}. If this Wi-Fi has a login page, fill it in and update again. If not, tell your project host.`,
  missing: (name) => `The file ${name} was not found. ${TELL_HOST}`,
  forbidden: (name) => `The server refused to hand over ${name}. ${TELL_HOST}`,
  server: (name) => `The server that holds ${name} has a fault. Update again later.`,
  "too-large": (name) => `The file ${name} is over the limit of 100 MB. ${TELL_HOST}`,
  "not-https": (name) =>
    `This device cannot load ${name}, because its address begins with http:// and not https://. ${TELL_HOST}`,
  damaged: (name) =>
    `The file ${name} arrived damaged. Update again, and tell your project host if that does not help.`,
};

export function describeProjectProblem(problem: ProjectProblem): string {
  switch (problem.kind) {
    case "invalid":
      return problem.errorCount > 1
        ? `The questionnaire has ${problem.errorCount} faults. Give your project host the first: ${problem.firstError}`
        : `The questionnaire has a fault. Give your project host this: ${problem.firstError}`;
    case "needs-newer-app":
      return "This questionnaire needs a newer Fieldlark. Update the app, then update projects.";
    case "being-edited":
      return "The project was being changed just as it downloaded. Update again.";
    case "file":
      return FILE_TROUBLES[problem.trouble](fileNameOf(problem.ref));
    case "no-space":
      return `It needs ${formatBytes(problem.missingBytes)} more free space. ${MAKE_ROOM}`;
    case "not-saved":
      return `It could not be saved on this device. ${MAKE_ROOM}`;
  }
}

export const updateStopWording: Record<UpdateStop, { title: string; message: string }> = {
  cancelled: {
    title: "Update cancelled",
    message: "What has arrived is kept, and the next update carries on from there.",
  },
  connection: {
    title: "No connection",
    message:
      "Connect and try again. If this Wi-Fi has a login page, fill it in first. Projects on this device still work.",
  },
  timeout: {
    title: "The server did not answer",
    message: "Try again where the signal is better. Projects on this device still work.",
  },
  lapsed: {
    title: "Your sign-in has lapsed",
    message: "Enter your password, then update again. Your interviews stay on this device.",
  },
  "account-disabled": {
    title: "Your account is disabled",
    message: "Ask your project host to enable it. Your interviews stay on this device.",
  },
  server: {
    title: "The server has a fault",
    message: "Try again later. Projects on this device still work.",
  },
  device: { title: "The update could not be saved", message: MAKE_ROOM },
};

export function describeStartBlock(block: StartBlock): string {
  const finishing = "Interviews already begun can still be finished and sent.";
  switch (block.kind) {
    case "closed":
      return `This project is closed. ${finishing}`;
    case "withdrawn":
      return "This project was withdrawn. It stays here while it has unsent interviews.";
    case "not-downloaded":
      return "The questionnaire is not on this device yet.";
    case "not-started":
      return `The field period starts on ${formatDay(block.day)}.`;
    case "ended":
      return `The field period ended on ${formatDay(block.day)}. ${finishing}`;
  }
}
