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
      one: "With these answers the interview ends. 1 answered page will be deleted.",
      other: "With these answers the interview ends. {count} answered pages will be deleted.",
    },
    de: {
      one: "Mit diesen Antworten endet das Interview. 1 beantwortete Seite wird gelöscht.",
      other:
        "Mit diesen Antworten endet das Interview. {count} beantwortete Seiten werden gelöscht.",
    },
    es: {
      one: "Con estas respuestas termina la entrevista. Se borrará {count} página respondida.",
      other: "Con estas respuestas termina la entrevista. Se borrarán {count} páginas respondidas.",
    },
    fr: {
      one: "Ces réponses mettent fin à l’entretien. {count} page remplie sera supprimée.",
      other: "Ces réponses mettent fin à l’entretien. {count} pages remplies seront supprimées.",
    },
    ar: "هذه الإجابات تُنهي المقابلة. عدد الصفحات المُجاب عنها التي ستُحذف: {count}.",
  },
  endingConfirm: {
    en: "End interview",
    de: "Interview beenden",
    es: "Terminar entrevista",
    fr: "Terminer l’entretien",
    ar: "إنهاء المقابلة",
  },
  auditOffRoute: {
    en: "With these answers the consent to recording no longer applies. Any recording will be deleted, and the project host is told.",
    de: "Mit diesen Antworten gilt die Einwilligung in die Aufnahme nicht mehr. Eine etwaige Aufnahme wird gelöscht, und die Projektleitung erfährt davon.",
    es: "Con estas respuestas deja de valer el consentimiento para grabar. Se eliminará cualquier grabación y se informará al responsable del proyecto.",
    fr: "Avec ces réponses, le consentement à l’enregistrement ne s’applique plus. Tout enregistrement sera supprimé, et le responsable du projet en sera informé.",
    ar: "مع هذه الإجابات لم تعد الموافقة على التسجيل سارية. سيُحذف أي تسجيل، ويُبلَّغ مسؤول المشروع.",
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
