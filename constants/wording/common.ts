export const commonWording = {
  appName: "Fieldlark",
  cancel: "Cancel",
  close: "Close",
  goBack: "Go back",
  loading: "Loading",
  menu: "Menu",
  offline: "Offline. Interviews are kept on this device.",
  tryAgain: "Try again",
} as const;

export const crashWording = {
  title: "Something went wrong",
  message:
    "Every saved answer is still on this device. An interview that was open is waiting under Interviews.",
  restart: "Restart Fieldlark",
  details: "If it happens again, give your project host this message:",
} as const;
