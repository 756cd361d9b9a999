import type { StartBlock } from "@/lib/services/start-block";

import { defineWording } from "./define-wording";
import { formatDay } from "./formats";

const labels = defineWording({
  closed: { en: "Closed", de: "Geschlossen", es: "Cerrado", fr: "Clos", ar: "مغلق" },
  withdrawn: { en: "Withdrawn", de: "Zurückgezogen", es: "Retirado", fr: "Retiré", ar: "مسحوب" },
  "not-downloaded": {
    en: "Not downloaded",
    de: "Nicht geladen",
    es: "Sin descargar",
    fr: "Non téléchargé",
    ar: "لم يُنزَّل",
  },
  "not-started": {
    en: "Starts {day}",
    de: "Ab {day}",
    es: "Empieza el {day}",
    fr: "Débute le {day}",
    ar: "يبدأ في {day}",
  },
  ended: {
    en: "Ended {day}",
    de: "Endete am {day}",
    es: "Terminó el {day}",
    fr: "Terminé le {day}",
    ar: "انتهى في {day}",
  },
});

const reasons = defineWording({
  closed: {
    en: "This project is closed. Interviews already begun can still be finished and sent.",
    de: "Dieses Projekt ist geschlossen. Begonnene Interviews können noch beendet und gesendet werden.",
    es: "Este proyecto está cerrado. Las entrevistas ya empezadas aún se pueden terminar y enviar.",
    fr: "Ce projet est clos. Les entretiens commencés peuvent encore être terminés et envoyés.",
    ar: "هذا المشروع مغلق. ما زال بالإمكان إكمال المقابلات التي بدأت وإرسالها.",
  },
  withdrawn: {
    en: "This project was withdrawn. It stays here while it has unsent interviews.",
    de: "Dieses Projekt wurde zurückgezogen. Es bleibt hier, solange es ungesendete Interviews hat.",
    es: "Este proyecto se retiró. Seguirá aquí mientras tenga entrevistas sin enviar.",
    fr: "Ce projet a été retiré. Il reste ici tant qu’il a des entretiens non envoyés.",
    ar: "سُحب هذا المشروع. يبقى هنا ما دامت فيه مقابلات غير مرسلة.",
  },
  "not-downloaded": {
    en: "The questionnaire is not on this device yet.",
    de: "Der Fragebogen ist noch nicht auf diesem Gerät.",
    es: "El cuestionario aún no está en este dispositivo.",
    fr: "Le questionnaire n’est pas encore sur cet appareil.",
    ar: "الاستبيان غير موجود على هذا الجهاز بعد.",
  },
  "not-started": {
    en: "The field period starts on {day}.",
    de: "Die Feldzeit beginnt am {day}.",
    es: "El trabajo de campo empieza el {day}.",
    fr: "Le terrain débute le {day}.",
    ar: "يبدأ العمل الميداني في {day}.",
  },
  ended: {
    en: "The field period ended on {day}. Interviews already begun can still be finished and sent.",
    de: "Die Feldzeit endete am {day}. Begonnene Interviews können noch beendet und gesendet werden.",
    es: "El trabajo de campo terminó el {day}. Las entrevistas ya empezadas aún se pueden terminar y enviar.",
    fr: "Le terrain a pris fin le {day}. Les entretiens commencés peuvent encore être terminés et envoyés.",
    ar: "انتهى العمل الميداني في {day}. ما زال بالإمكان إكمال المقابلات التي بدأت وإرسالها.",
  },
});

const word = (wording: typeof labels, block: StartBlock) =>
  "day" in block ? wording[block.kind]({ day: formatDay(block.day) }) : wording[block.kind];

export const startBlockLabel = (block: StartBlock) => word(labels, block);

/** Why no new interview can start. */
export const describeStartBlock = (block: StartBlock) => word(reasons, block);
