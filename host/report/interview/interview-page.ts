import { FIELDWORK_FILE } from "../fieldwork/fieldwork-page";
import { interviewName, OUTCOME_NAMES } from "../fieldwork/listed-interview";
import { duration, inWords, moment } from "../fieldwork/words";
import { html } from "../page/html";
import { renderPage } from "../page/page";
import { pageCards, unplacedCard, variableCard } from "./answer-cards";
import { remark } from "./answers/parts";
import { auditOf } from "./audit-card";
import { card } from "./cards";
import { decisionCard, detailCard, flagCard, historyCard } from "./review-cards";
import { shellWord } from "./review-commands";
import { ROOT, type ShownInterview } from "./shown-interview";

const SCRIPT = `
const all = (selector) => [...document.querySelectorAll(selector)];
const byId = (id) => document.getElementById(id);

byId("reason").oninput = ({ target }) => (byId("quoted").textContent = (${shellWord})(target.value));
for (const button of all("[data-copies]")) button.onclick = async () => {
  const command = byId(button.dataset.copies);
  getSelection().selectAllChildren(command);
  await navigator.clipboard.writeText(command.textContent);
  button.textContent = "Copied";
  setTimeout(() => (button.textContent = "Copy"), 2000);
};

for (const button of all(".jump")) button.onclick = () => {
  const player = all("#audit audio").find(({ dataset }) => dataset.media === button.dataset.media);
  player.currentTime = Number(button.value);
  player.play();
};
addEventListener("play", ({ target }) => {
  for (const player of all("audio, video")) if (player !== target) player.pause();
  for (const player of all("#audit audio")) player.classList.toggle("docked", player === target);
}, true);
`;

export function interviewPage(shown: ShownInterview): string {
  const { interview, listed, fieldwork } = shown;
  const audit = auditOf(shown);
  const isEmpty = shown.pages.length + shown.unplaced.length === 0;
  const answers = [
    audit.card,
    isEmpty && card("answers", "Answers", remark("This interview holds no answers.")),
    pageCards(shown, audit.jumps),
    unplacedCard(shown),
    variableCard(shown),
  ];
  return renderPage({
    theme: fieldwork.theme,
    themeFolder: ROOT,
    title: interviewName(listed),
    kind: fieldwork.project.title,
    corner: html`<a class="screen-only" href="${ROOT + FIELDWORK_FILE}#interviews"
      >← All interviews</a
    >`,
    isCompact: true,
    facts: [
      ["Interviewer", interview.interviewer],
      ["Began", moment(interview.startedAt, interview.utcOffsetMin)],
      ["Length", duration(interview.durationMs)],
      ["Outcome", OUTCOME_NAMES[interview.outcome] + (interview.practice ? " (practice)" : "")],
      ["Decision", inWords(listed.decision ?? "none yet")],
    ],
    body: html`<div class="interview">
      <div>${flagCard(shown)}${detailCard(shown)}</div>
      <div>${answers}</div>
      <div>${historyCard(shown)}${decisionCard(shown)}</div>
    </div>`,
    script: SCRIPT,
  });
}
