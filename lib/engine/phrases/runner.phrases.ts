import { answeringPhrases } from "./answering.phrases";
import { fieldworkPhrases } from "./fieldwork.phrases";
import type { PhraseTable } from "./phrase.types";

export const runnerPhrases = {
  ...answeringPhrases,
  ...fieldworkPhrases,
  next: { en: "Next", de: "Weiter", ar: "التالي" },
  finish: { en: "Finish", de: "Abschließen", ar: "إنهاء" },
  back: { en: "Back", de: "Zurück", ar: "السابق" },
  pause: { en: "Pause", de: "Pause", ar: "إيقاف مؤقت" },
  close: { en: "Close", de: "Schließen", ar: "إغلاق" },
  cancel: { en: "Cancel", de: "Abbrechen", ar: "إلغاء" },
  done: { en: "Done", de: "Fertig", ar: "تم" },
  interviewProgress: { en: "Progress", de: "Fortschritt", ar: "التقدم" },
  roundOf: {
    en: "{label} · {number} of {total}",
    de: "{label} · {number} von {total}",
    // A Latin label in front would pull the first number into its own direction.
    ar: "{number} من {total} · {label}",
  },
  secondsUntilNext: {
    en: "You can go on in {seconds} s",
    de: "In {seconds} s geht es weiter",
    ar: "يمكنك المتابعة بعد {seconds} ث",
  },
  secondsOnPage: {
    en: "{seconds} s left on this page",
    de: "Noch {seconds} s für diese Seite",
    ar: "بقيت {seconds} ث لهذه الصفحة",
  },
  thankYou: { en: "Thank you", de: "Vielen Dank", ar: "شكرًا لك" },
  nextInterview: { en: "Next interview", de: "Nächstes Interview", ar: "المقابلة التالية" },
  practiseAgain: { en: "Practise again", de: "Noch einmal üben", ar: "تدرّب مرة أخرى" },
  backToProject: { en: "Back to project", de: "Zurück zum Projekt", ar: "العودة إلى المشروع" },
} satisfies PhraseTable;
