import type { SendCause } from "@/lib/db/interview.types";
import { countOf } from "@/utils/format";

/** `advice` is stored as an interview's `lastError`, so it also stands alone. */
export const SEND_PROBLEMS: Record<SendCause, { title: string; advice: string }> = {
  offline: {
    title: "No connection",
    advice: "The server could not be reached. Check the Wi-Fi or mobile data, then tap Retry.",
  },
  timeout: {
    title: "No reply",
    advice: "The server did not reply within 30 seconds. Find a better signal, then tap Retry.",
  },
  "web-page": {
    title: "Wi-Fi login needed",
    advice: "This Wi-Fi answered with a login page. Log in to it in a browser, then tap Retry.",
  },
  server: {
    title: "Server problem",
    advice: "The server had a problem of its own. Tap Retry in a few minutes.",
  },
  lapsed: {
    title: "Sign-in expired",
    advice: "Your sign-in has expired. Enter your password again, then tap Retry.",
  },
  "account-disabled": {
    title: "Account disabled",
    advice: "Your account is disabled. Ask the project host to enable it, then tap Retry.",
  },
  "answers-refused": {
    title: "Answers refused",
    advice:
      "The server refused the answers. Ask the project host whether the project is still yours, then tap Retry.",
  },
  "file-refused": {
    title: "File refused",
    advice: "The server refused a file. Tap Retry, and tell the project host if it happens again.",
  },
  "file-too-large": {
    title: "File too large",
    advice:
      "A file is over the server's limit of 50 MB. Keep the interview and tell the project host.",
  },
  "file-damaged": {
    title: "File arrived damaged",
    advice: "A file was damaged on its way. Tap Retry to send it again.",
  },
  "file-missing": {
    title: "File missing",
    advice: "A file is no longer on this device. The answers have arrived; tell the project host.",
  },
  "daily-cap": {
    title: "Demo limit reached",
    advice: "The demonstration account has used up today's uploads. Tap Retry tomorrow.",
  },
  device: {
    title: "Could not be read",
    advice: "This device could not read the interview. Restart the app, then tap Retry.",
  },
};

const interviews = (count: number) => countOf(count, "interview");

export const syncWording = {
  title: "Send data",
  retry: "Retry",
  send: "Send",
  sendNow: "Send now",
  done: "Done",
  closingStopsNothing: "You can close this. Sending carries on.",
  overallProgress: "All interviews",

  sending: "Sending…",
  sentOf: (sent: number, total: number) => `${sent} of ${interviews(total)} sent`,
  notSent: (count: number) => `${interviews(count)} not sent`,
  safeHere: "Unsent work is safe on this device.",
  waiting: (count: number) => `${interviews(count)} waiting`,
  offlineAutomatic: "Safe on this device. Sending starts once you are online.",
  offlineManual: "Safe on this device. Send once you are online.",
  onlineAutomatic: "Sending starts by itself shortly.",
  onlineManual: "Automatic sending is off.",
  allSent: "Everything is sent",
  finishedSent: "All finished work is sent",
  paused: (count: number) => `${interviews(count)} still in progress`,
  pausedAdvice: "A paused interview is only on this device. Finish it or break it off to send it.",
  confirmed: (count: number, files: number) =>
    `The server has confirmed ${interviews(count)}${files ? ` and ${countOf(files, "file")}` : ""}.`,
  nothingToSend: "Nothing to send",
  nothingWaits: "No finished interview is waiting.",

  status: { failed: "Error", sending: "Sending", waiting: "Waiting", sent: "Sent" },
  practice: "Practice",
  answers: "Answers",
  answerCount: (count: number) => countOf(count, "answer"),
  kind: { photo: "Photo", audio: "Recording" },
  bytesOf: (stored: string, size: string) => `${stored} of ${size}`,
} as const;
