export const commonWording = {
  appName: "Fieldlark",
  cancel: "Cancel",
  close: "Close",
  dismiss: "Dismiss",
  goBack: "Go back",
  loading: "Loading",
  menu: "Menu",
} as const;
