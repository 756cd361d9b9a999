export const runnerWording = {
  opening: "Opening the interview",
  backToProject: "Back to project",
  blockedTitle: "No new interview can start",
  ended: {
    title: "This interview has ended",
    message: "You can read its answers from Interviews.",
  },
  unreadable: {
    title: "This interview cannot be opened",
    message:
      "Its answers or its questionnaire cannot be read on this device. Nothing was deleted. Use Update projects, then try again.",
  },
} as const;
