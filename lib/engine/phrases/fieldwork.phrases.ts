import type { PhraseTable } from "./phrase.types";

/** What the interviewer does within an interview, in sight of the respondent. */
export const fieldworkPhrases = {
  interviewOptions: { en: "Interview options", de: "Interview-Optionen", ar: "خيارات المقابلة" },
  language: { en: "Language", de: "Sprache", ar: "اللغة" },
  practiceMark: {
    en: "Practice interview, not counted",
    de: "Probeinterview, wird nicht gezählt",
    ar: "مقابلة تدريبية، لا تُحتسب",
  },
  leaveTitle: {
    en: "Pause this interview?",
    de: "Interview unterbrechen?",
    ar: "إيقاف هذه المقابلة مؤقتًا؟",
  },
  leaveMessage: {
    en: "The answers so far stay on this device. You can carry on from Interviews.",
    de: "Die bisherigen Antworten bleiben auf diesem Gerät. Unter „Interviews“ geht es weiter.",
    ar: "تبقى الإجابات الحالية على هذا الجهاز، ويمكنك المتابعة من قائمة المقابلات.",
  },
  leaveUnsavedMessage: {
    en: "The latest answers could not be saved, and are lost if you leave now.",
    de: "Die letzten Antworten konnten nicht gespeichert werden und gehen beim Verlassen verloren.",
    ar: "تعذّر حفظ الإجابات الأخيرة، وستُفقد إذا غادرت الآن.",
  },
  leaveConfirm: { en: "Pause and leave", de: "Unterbrechen", ar: "إيقاف ومغادرة" },
  leaveUnsavedConfirm: { en: "Leave anyway", de: "Trotzdem verlassen", ar: "المغادرة على أي حال" },
  leaveDiscard: {
    en: "Discard this empty interview",
    de: "Leeres Interview verwerfen",
    ar: "تجاهل هذه المقابلة الفارغة",
  },
  leaveCancel: { en: "Stay", de: "Bleiben", ar: "البقاء" },
  saveFailedTitle: { en: "Not saved", de: "Nicht gespeichert", ar: "لم يتم الحفظ" },
  saveFailedMessage: {
    en: "The device may be full. Keep the app open, free some space, and try again.",
    de: "Das Gerät ist vielleicht voll. App geöffnet lassen, Speicher freigeben und erneut versuchen.",
    ar: "ربما امتلأ الجهاز. أبقِ التطبيق مفتوحًا وأفرغ بعض المساحة ثم حاول مجددًا.",
  },
  saveAgain: { en: "Try again", de: "Erneut versuchen", ar: "حاول مجددًا" },
  savedOnDevice: {
    en: "Saved on this device",
    de: "Auf diesem Gerät gespeichert",
    ar: "محفوظة على هذا الجهاز",
  },
  warningTitle: { en: "Please check", de: "Bitte prüfen", ar: "يرجى التحقق" },
  warningConfirm: { en: "Go on anyway", de: "Trotzdem weiter", ar: "المتابعة على أي حال" },
  warningCancel: { en: "Change", de: "Ändern", ar: "تعديل" },
  interviewNote: { en: "Interviewer's note", de: "Notiz zum Interview", ar: "ملاحظة المحاوِر" },
  interviewNoteHint: {
    en: "Sent with the interview, apart from the answers",
    de: "Wird getrennt von den Antworten mitgesendet",
    ar: "تُرسل مع المقابلة منفصلةً عن الإجابات",
  },
  breakOff: { en: "Break off", de: "Interview abbrechen", ar: "قطع المقابلة" },
  breakOffTitle: {
    en: "Break off this interview?",
    de: "Dieses Interview abbrechen?",
    ar: "قطع هذه المقابلة؟",
  },
  breakOffMessage: {
    en: "The answers so far are sent, but not counted. It cannot be resumed.",
    de: "Die bisherigen Antworten werden gesendet, aber nicht gezählt. Fortsetzen ist nicht möglich.",
    ar: "تُرسل الإجابات الحالية دون أن تُحتسب، ولا يمكن استئناف المقابلة.",
  },
  breakOffReason: { en: "Reason", de: "Grund", ar: "السبب" },
  breakOffOtherReason: { en: "Another reason", de: "Anderer Grund", ar: "سبب آخر" },
  breakOffReasonNeeded: {
    en: "Choose or type a reason",
    de: "Bitte einen Grund wählen oder eingeben",
    ar: "اختر سببًا أو اكتبه",
  },
  breakOffNoTime: {
    en: "The respondent had to leave",
    de: "Die Person musste gehen",
    ar: "اضطر المشارك إلى المغادرة",
  },
  breakOffUnwilling: {
    en: "The respondent lost interest",
    de: "Die Person hat das Interesse verloren",
    ar: "فقد المشارك اهتمامه",
  },
  outcomeScreenedOut: { en: "Screened out", de: "Nicht in der Zielgruppe", ar: "خارج الفئة" },
  outcomeQuotaFull: { en: "Quota full", de: "Quote erfüllt", ar: "الحصة مكتملة" },
  outcomeBrokenOff: { en: "Broken off", de: "Abgebrochen", ar: "مقطوعة" },
} satisfies PhraseTable;
