import type { Catalogue } from "../text/catalogue.types";

/** What Next asks before answers are deleted, or pass to something that they were not about. */
export const leavingPhrases = {
  endingTitle: {
    en: "End the interview here?",
    de: "Interview hier beenden?",
    es: "¿Terminar aquí la entrevista?",
    fr: "Terminer l’entretien ici ?",
    ar: "هل تريد إنهاء المقابلة هنا؟",
  },
  endingDeletes: {
    en: {
      one: "The answers on this page end the interview. 1 answered page will be deleted.",
      other: "The answers on this page end the interview. {count} answered pages will be deleted.",
    },
    de: {
      one: "Die Antworten auf dieser Seite beenden das Interview. 1 beantwortete Seite wird gelöscht.",
      other:
        "Die Antworten auf dieser Seite beenden das Interview. {count} beantwortete Seiten werden gelöscht.",
    },
    es: {
      one: "Las respuestas de esta página terminan la entrevista. Se borrará {count} página respondida.",
      other:
        "Las respuestas de esta página terminan la entrevista. Se borrarán {count} páginas respondidas.",
    },
    fr: {
      one: "Les réponses de cette page mettent fin à l’entretien. {count} page remplie sera supprimée.",
      other:
        "Les réponses de cette page mettent fin à l’entretien. {count} pages remplies seront supprimées.",
    },
    ar: "إجابات هذه الصفحة تُنهي المقابلة. عدد الصفحات المُجاب عنها التي ستُحذف: {count}.",
  },
  endingConfirm: {
    en: "End interview",
    de: "Interview beenden",
    es: "Terminar entrevista",
    fr: "Terminer l’entretien",
    ar: "إنهاء المقابلة",
  },
  retypedTitle: {
    en: "Do the answers still apply?",
    de: "Gelten die Antworten noch?",
    es: "¿Siguen valiendo las respuestas?",
    fr: "Les réponses sont-elles toujours valables ?",
    ar: "هل ما زالت الإجابات تنطبق؟",
  },
  otherRetyped: {
    en: "“{before}” was changed to “{after}”. There are already answers about “{before}”.",
    de: "„{before}“ wurde in „{after}“ geändert. Zu „{before}“ gibt es bereits Antworten.",
    es: "«{before}» se ha cambiado por «{after}». Ya hay respuestas sobre «{before}».",
    fr: "« {before} » a été remplacé par « {after} ». Il y a déjà des réponses sur « {before} ».",
    ar: "تم تغيير «{before}» إلى «{after}». توجد إجابات عن «{before}» بالفعل.",
  },
  retypedKeep: {
    en: "Keep answers",
    de: "Antworten behalten",
    es: "Conservar respuestas",
    fr: "Garder les réponses",
    ar: "الاحتفاظ بالإجابات",
  },
  retypedAskAgain: {
    en: "Ask again",
    de: "Neu fragen",
    es: "Volver a preguntar",
    fr: "Reposer les questions",
    ar: "إعادة السؤال",
  },
} satisfies Catalogue;
