import { basicPhrases } from "./basic.phrases";
import { capturePhrases } from "./capture.phrases";
import { checksPhrases } from "./checks.phrases";
import { enginePhrases } from "./engine.phrases";
import { evidencePhrases } from "./evidence.phrases";
import { fieldworkPhrases } from "./fieldwork.phrases";
import { layoutPhrases } from "./layout.phrases";
import { leavingPhrases } from "./leaving.phrases";
import { listPhrases } from "./list.phrases";
import { lockPhrases } from "./lock.phrases";
import { photoPhrases } from "./photo.phrases";
import { playerPhrases } from "./player.phrases";
import { questionPhrases } from "./question.phrases";
import { recordingPhrases } from "./recording.phrases";
import { rosterPhrases } from "./roster.phrases";
import { runnerPhrases } from "./runner.phrases";
import { stimuliPhrases } from "./stimuli.phrases";
import { timePhrases } from "./time.phrases";
import { timedPhrases } from "./timed.phrases";
import { touchControlsPhrases } from "./touch-controls.phrases";
import { touchHintsPhrases } from "./touch-hints.phrases";
import { touchStatusPhrases } from "./touch-status.phrases";
import { tradeOffPhrases } from "./trade-off.phrases";

export const PHRASES = {
  ...basicPhrases,
  ...capturePhrases,
  ...checksPhrases,
  ...enginePhrases,
  ...evidencePhrases,
  ...fieldworkPhrases,
  ...layoutPhrases,
  ...leavingPhrases,
  ...listPhrases,
  ...lockPhrases,
  ...photoPhrases,
  ...playerPhrases,
  ...questionPhrases,
  ...recordingPhrases,
  ...rosterPhrases,
  ...runnerPhrases,
  ...stimuliPhrases,
  ...timePhrases,
  ...timedPhrases,
  ...touchControlsPhrases,
  ...touchHintsPhrases,
  ...touchStatusPhrases,
  ...tradeOffPhrases,
};
