import type { AnswerSource, MissingReason } from "@/lib/engine";

import { defineWording } from "./define-wording";

export const reviewWording = defineWording({
  title: { en: "Review", de: "Ansicht", es: "Revisión", fr: "Relecture", ar: "مراجعة" },
  readOnly: {
    en: "Read only",
    de: "Nur lesen",
    es: "Solo lectura",
    fr: "Lecture seule",
    ar: "للقراءة فقط",
  },
  started: { en: "Started", de: "Beginn", es: "Inicio", fr: "Début", ar: "وقت البدء" },
  duration: { en: "Duration", de: "Dauer", es: "Duración", fr: "Durée", ar: "المدة" },
  version: { en: "Version", de: "Version", es: "Versión", fr: "Version", ar: "الإصدار" },
  language: { en: "Language", de: "Sprache", es: "Idioma", fr: "Langue", ar: "اللغة" },
  endReason: {
    en: "Ended because",
    de: "Grund für das Ende",
    es: "Motivo del fin",
    fr: "Motif de fin",
    ar: "سبب الانتهاء",
  },
  noConsent: {
    en: "Consent was refused",
    de: "Die Einwilligung wurde verweigert",
    es: "No se dio el consentimiento",
    fr: "Le consentement a été refusé",
    ar: "رُفضت الموافقة",
  },
  quotaCells: {
    en: "Quota cells",
    de: "Quotenzellen",
    es: "Celdas de cuota",
    fr: "Cellules de quota",
    ar: "خلايا الحصص",
  },
  note: {
    en: "Interviewer's note",
    de: "Notiz zum Interview",
    es: "Nota de la entrevista",
    fr: "Note de l’enquêteur",
    ar: "ملاحظة المحاوِر",
  },
  skipped: {
    en: "Left unanswered",
    de: "Nicht beantwortet",
    es: "Sin responder",
    fr: "Restée sans réponse",
    ar: "تُركت دون إجابة",
  },
  yes: { en: "Yes", de: "Ja", es: "Sí", fr: "Oui", ar: "نعم" },
  no: { en: "No", de: "Nein", es: "No", fr: "Non", ar: "لا" },
  changes: {
    en: { one: "Changed once", other: "Changed {count} times" },
    de: { one: "Einmal geändert", other: "{count}-mal geändert" },
    es: { one: "Cambiada una vez", other: "Cambiada {count} veces" },
    fr: "Modifiée {count} fois",
    ar: {
      one: "غُيّرت مرة واحدة",
      two: "غُيّرت مرتين",
      few: "غُيّرت {count} مرات",
      many: "غُيّرت {count} مرة",
      other: "غُيّرت {count} مرة",
    },
  },
  empty: {
    title: {
      en: "No answers",
      de: "Keine Antworten",
      es: "No hay respuestas",
      fr: "Aucune réponse",
      ar: "لا توجد إجابات",
    },
    message: {
      en: "This interview ended before any answer was kept.",
      de: "Dieses Interview endete, bevor eine Antwort gespeichert wurde.",
      es: "Esta entrevista terminó antes de guardar ninguna respuesta.",
      fr: "Cet entretien a pris fin avant qu’une réponse soit conservée.",
      ar: "انتهت هذه المقابلة قبل حفظ أي إجابة.",
    },
  },
  unreadable: {
    title: {
      en: "This interview cannot be opened",
      de: "Dieses Interview lässt sich nicht öffnen",
      es: "No se puede abrir esta entrevista",
      fr: "Impossible d’ouvrir cet entretien",
      ar: "تعذّر فتح هذه المقابلة",
    },
    message: {
      en: "It was deleted, or it cannot be read on this device. Go back to see the others.",
      de: "Es wurde gelöscht oder ist auf diesem Gerät nicht lesbar. Gehen Sie zurück, um die anderen zu sehen.",
      es: "Se eliminó o no se puede leer en este dispositivo. Vuelva atrás para ver las demás.",
      fr: "Il a été supprimé ou il est illisible sur cet appareil. Revenez en arrière pour voir les autres.",
      ar: "حُذفت أو تعذّرت قراءتها على هذا الجهاز. ارجع لرؤية المقابلات الأخرى.",
    },
  },
});

export const missingLabels: Record<MissingReason, string> = defineWording({
  dont_know: {
    en: "Don't know",
    de: "Weiß nicht",
    es: "No sabe",
    fr: "Ne sait pas",
    ar: "لا أعرف",
  },
  refused: {
    en: "No answer",
    de: "Keine Angabe",
    es: "No contesta",
    fr: "Sans réponse",
    ar: "لا إجابة",
  },
  interrupted: {
    en: "Showing interrupted",
    de: "Vorführung unterbrochen",
    es: "Presentación interrumpida",
    fr: "Présentation interrompue",
    ar: "انقطع العرض",
  },
  unplayable: {
    en: "Could not be shown",
    de: "Konnte nicht gezeigt werden",
    es: "No se pudo mostrar",
    fr: "Affichage impossible",
    ar: "تعذّر العرض",
  },
});

export const sourceLabels: Record<AnswerSource, string> = defineWording({
  preset: {
    en: "Preset",
    de: "Vorausgefüllt",
    es: "Rellenada de antemano",
    fr: "Préremplie",
    ar: "معبأة مسبقًا",
  },
  carried: {
    en: "Kept from the last interview",
    de: "Aus dem letzten Interview übernommen",
    es: "Tomada de la última entrevista",
    fr: "Reprise du dernier entretien",
    ar: "منقولة من المقابلة السابقة",
  },
  auto: {
    en: "Answered by itself",
    de: "Automatisch beantwortet",
    es: "Respondida automáticamente",
    fr: "Réponse automatique",
    ar: "أُجيب عنها تلقائيًا",
  },
});
