import { defineWording } from "./define-wording";

export const runnerWording = defineWording({
  opening: {
    en: "Opening the interview",
    de: "Das Interview wird geöffnet",
    es: "Abriendo la entrevista",
    fr: "Ouverture de l’entretien",
    ar: "جارٍ فتح المقابلة",
  },
  backToProject: {
    en: "Back to project",
    de: "Zurück zum Projekt",
    es: "Volver al proyecto",
    fr: "Retour au projet",
    ar: "العودة إلى المشروع",
  },
  blockedTitle: {
    en: "No new interview can start",
    de: "Kein neues Interview möglich",
    es: "No se puede empezar otra entrevista",
    fr: "Aucun nouvel entretien possible",
    ar: "لا يمكن بدء مقابلة جديدة",
  },
  ended: {
    title: {
      en: "This interview has ended",
      de: "Dieses Interview ist beendet",
      es: "Esta entrevista ha terminado",
      fr: "Cet entretien est terminé",
      ar: "انتهت هذه المقابلة",
    },
    message: {
      en: "You can read its answers from Interviews.",
      de: "Die Antworten finden Sie unter „Interviews“.",
      es: "Puede leer sus respuestas en Entrevistas.",
      fr: "Vous pouvez lire ses réponses dans Entretiens.",
      ar: "يمكنك قراءة إجاباتها في «المقابلات».",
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
      en: "Its answers or its questionnaire cannot be read on this device. Nothing was deleted. Use Update projects, then try again.",
      de: "Die Antworten oder der Fragebogen sind auf diesem Gerät nicht lesbar. Nichts wurde gelöscht. Wählen Sie „Projekte aktualisieren“ und versuchen Sie es erneut.",
      es: "Sus respuestas o su cuestionario no se pueden leer en este dispositivo. No se ha borrado nada. Use Actualizar proyectos y vuelva a intentarlo.",
      fr: "Ses réponses ou son questionnaire sont illisibles sur cet appareil. Rien n’a été supprimé. Utilisez Actualiser les projets, puis réessayez.",
      ar: "تعذّرت قراءة إجاباتها أو استبيانها على هذا الجهاز. لم يُحذف شيء. استخدم «تحديث المشاريع» ثم حاول مجددًا.",
    },
  },
});
