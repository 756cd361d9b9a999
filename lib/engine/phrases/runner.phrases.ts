import type { Catalogue } from "../text/catalogue.types";

/** The runner's header, footer and closing page. */
export const runnerPhrases = {
  next: { en: "Next", de: "Weiter", es: "Siguiente", fr: "Suivant", ar: "التالي" },
  finish: { en: "Finish", de: "Abschließen", es: "Finalizar", fr: "Terminer", ar: "إنهاء" },
  back: { en: "Back", de: "Zurück", es: "Atrás", fr: "Retour", ar: "السابق" },
  pause: { en: "Pause", de: "Pause", es: "Pausa", fr: "Pause", ar: "إيقاف مؤقت" },
  close: { en: "Close", de: "Schließen", es: "Cerrar", fr: "Fermer", ar: "إغلاق" },
  cancel: { en: "Cancel", de: "Abbrechen", es: "Cancelar", fr: "Annuler", ar: "إلغاء" },
  done: { en: "Done", de: "Fertig", es: "Listo", fr: "Terminé", ar: "تم" },
  interviewProgress: {
    en: "Progress",
    de: "Fortschritt",
    es: "Progreso",
    fr: "Progression",
    ar: "التقدم",
  },
  roundOf: {
    en: "{label} · {number} of {total}",
    de: "{label} · {number} von {total}",
    es: "{label} · {number} de {total}",
    fr: "{label} · {number} sur {total}",
    // In Arabic, a Latin label before a number would make that number run left to right with it.
    ar: "{number} من {total} · {label}",
  },
  secondsUntilNext: {
    en: "You can go on in {seconds} s",
    de: "In {seconds} s geht es weiter",
    es: "Podrá continuar en {seconds} s",
    fr: "Vous pourrez continuer dans {seconds} s",
    ar: "يمكنك المتابعة بعد {seconds} ث",
  },
  secondsOnPage: {
    en: "{seconds} s left on this page",
    de: "Noch {seconds} s für diese Seite",
    es: "Quedan {seconds} s en esta página",
    fr: "Encore {seconds} s sur cette page",
    ar: "بقيت {seconds} ث لهذه الصفحة",
  },
  thankYou: {
    en: "Thank you",
    de: "Vielen Dank",
    es: "Muchas gracias",
    fr: "Merci",
    ar: "شكرًا لك",
  },
  nextAssignment: {
    en: "Next assignment",
    de: "Nächster Auftrag",
    es: "Siguiente asignación",
    fr: "Mission suivante",
    ar: "المهمة التالية",
  },
  nextInterview: {
    en: "Next interview",
    de: "Nächstes Interview",
    es: "Siguiente entrevista",
    fr: "Entretien suivant",
    ar: "المقابلة التالية",
  },
  practiseAgain: {
    en: "Practise again",
    de: "Noch einmal üben",
    es: "Practicar de nuevo",
    fr: "Refaire un essai",
    ar: "تدرّب مرة أخرى",
  },
  backToProject: {
    en: "Back to project",
    de: "Zurück zum Projekt",
    es: "Volver al proyecto",
    fr: "Retour au projet",
    ar: "العودة إلى المشروع",
  },
} satisfies Catalogue;
