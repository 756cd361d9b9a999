import type { Catalogue } from "../text/catalogue.types";

/** The frame around every question. */
export const questionPhrases = {
  forInterviewer: {
    en: "For the interviewer",
    de: "Interviewerhinweis",
    es: "Para quien entrevista",
    fr: "Pour l’enquêteur",
    ar: "للمحاوِر",
  },
  questionHelp: { en: "Help", de: "Hilfe", es: "Ayuda", fr: "Aide", ar: "مساعدة" },
  requiredMark: {
    en: "Required",
    de: "Pflichtfrage",
    es: "Obligatoria",
    fr: "Obligatoire",
    ar: "مطلوب",
  },
  replaceAnswerTitle: {
    en: "Replace the answer?",
    de: "Antwort ersetzen?",
    es: "¿Sustituir la respuesta?",
    fr: "Remplacer la réponse ?",
    ar: "استبدال الإجابة؟",
  },
  replaceAnswerMessage: {
    en: "“{label}” takes the place of the answer given so far.",
    de: "„{label}“ ersetzt die bisher gegebene Antwort.",
    es: "«{label}» sustituirá a la respuesta dada hasta ahora.",
    fr: "« {label} » remplacera la réponse déjà donnée.",
    ar: "ستحل «{label}» محل الإجابة الحالية.",
  },
  replaceAnswer: { en: "Replace", de: "Ersetzen", es: "Sustituir", fr: "Remplacer", ar: "استبدال" },
  answerCarried: {
    en: "Kept from the last interview",
    de: "Aus dem letzten Interview übernommen",
    es: "Tomada de la última entrevista",
    fr: "Reprise du dernier entretien",
    ar: "محفوظة من المقابلة السابقة",
  },
  answerPreset: {
    en: "Filled in beforehand",
    de: "Vorausgefüllt",
    es: "Rellenada de antemano",
    fr: "Préremplie",
    ar: "معبأة مسبقًا",
  },
  illustration: { en: "Picture", de: "Abbildung", es: "Imagen", fr: "Image", ar: "صورة" },
  enlargePicture: {
    en: "Enlarge: {label}",
    de: "Vergrößern: {label}",
    es: "Ampliar: {label}",
    fr: "Agrandir : {label}",
    ar: "تكبير: {label}",
  },
  pictureUnavailable: {
    en: "This picture cannot be shown",
    de: "Dieses Bild kann nicht angezeigt werden",
    es: "No se puede mostrar esta imagen",
    fr: "Impossible d’afficher cette image",
    ar: "تعذّر عرض هذه الصورة",
  },
  undoStep: { en: "Undo", de: "Rückgängig", es: "Deshacer", fr: "Annuler", ar: "تراجع" },
  useSteps: {
    en: "Use steps of {step}",
    de: "Bitte in Schritten von {step}",
    es: "Use pasos de {step}",
    fr: "Procédez par pas de {step}",
    ar: "استخدم خطوات مقدارها {step}",
  },
} satisfies Catalogue;
