import type { StartBlock } from "@/lib/services/start-block";
import { countOf, formatDay, formatNumber } from "@/utils/format";

export const menuWording = {
  update: "Update projects",
  send: "Send data",
  settings: "Settings",
  signOut: "Sign out",
} as const;

export const projectsWording = {
  title: "Projects",
  empty: "No projects yet — use Update projects",
  emptyHint: "It downloads everything that you need to work without a connection.",
  summary: "Your interviews",
  inProgress: "In progress",
  unsent: "Unsent",
  sent: "Sent",
  updating: "Updating projects…",
  lastSync: (ago: string) => `Last sync ${ago}`,
  version: (version: number) => `Version ${version}`,
  unsentCount: (count: number) => `${formatNumber(count)} unsent`,
  inProgressCount: (count: number) => `${formatNumber(count)} in progress`,
  synced: (ago: string) => `Synced ${ago}`,
  figure: (count: number, target: number | null) =>
    target === null ? formatNumber(count) : `${formatNumber(count)} of ${formatNumber(target)}`,
} as const;

export function startBlockLabel(block: StartBlock): string {
  switch (block.kind) {
    case "closed":
      return "Closed";
    case "withdrawn":
      return "Withdrawn";
    case "not-downloaded":
      return "Not downloaded";
    case "not-started":
      return `Starts ${formatDay(block.day)}`;
    case "ended":
      return `Ended ${formatDay(block.day)}`;
  }
}

export const projectWording = {
  open: "Open",
  newInterview: "New interview",
  newInterviewHint: "Works offline",
  newInterviewOff: "Not available",
  interviews: "Interviews",
  interviewsHint: (count: number) => `${formatNumber(count)} on this device`,
  practice: "Practice interview",
  paused: "Paused",
  morePaused: (count: number) => `${formatNumber(count)} more under Interviews`,
  carryOn: (name: string) => `Carry on with ${name}`,
  about: "About this project",
  fieldPeriod: "Field period",
  period: (start: string, end: string) => `${formatDay(start)} – ${formatDay(end)}`,
  daysLeft: (days: number) => (days === 1 ? "Last day" : `${countOf(days, "day")} left`),
  questionnaire: "Questionnaire",
  lastSync: "Last sync",
  problem: (version: number) => `Not updated: version ${version} still runs`,
  stillRuns: (version: number) => `Version ${version} still runs.`,
  gone: "This project is no longer on the device",
  goneHint: "The project host has withdrawn it.",
  backToProjects: "Back to projects",
} as const;

export const quotaWording = {
  team: "Team progress",
  own: "Your target",
  outOf: (target: number | null, count: number) =>
    target === null
      ? `complete ${count === 1 ? "interview" : "interviews"}`
      : `of ${countOf(target, "interview")}`,
  reached: "Target reached",
  cells: "Quotas",
  full: "Full",
  ownInCell: (figure: string) => `Yours: ${figure}`,
  asOf: (ago: string | null) => (ago ? `Team figures synced ${ago}` : "No team figures yet"),
  newer: (count: number) => `, plus ${formatNumber(count)} from this device`,
  overshoot: "Colleagues may have filled a quota since then. Update projects for fresh figures.",
} as const;

export const signOutWording = {
  title: "Sign out?",
  message: "Signing in again needs a connection.",
  unsentTitle: (count: number, paused: number) =>
    `${countOf(count, "interview")} ${count === 1 ? "has" : "have"} not been sent` +
    (paused > 0 ? ` (${formatNumber(paused)} paused)` : ""),
  unsent: (userName: string) =>
    `Unsent work stays on this device. Only ${userName} can see and send it, after signing in again.`,
  failed: "This device could not sign you out. Try again.",
} as const;
