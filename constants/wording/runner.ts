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
  "needs-assignment": {
    title: {
      en: "Choose an assignment",
      de: "Wählen Sie einen Auftrag",
      es: "Elija una asignación",
      fr: "Choisissez une mission",
      ar: "اختر مهمة",
    },
    message: {
      en: "In this project, every interview starts from your list of assignments.",
      de: "In diesem Projekt beginnt jedes Interview in Ihrer Auftragsliste.",
      es: "En este proyecto, cada entrevista se inicia desde su lista de asignaciones.",
      fr: "Dans ce projet, chaque entretien commence depuis votre liste de missions.",
      ar: "في هذا المشروع تبدأ كل مقابلة من قائمة مهامك.",
    },
  },
  "assignment-gone": {
    title: {
      en: "No longer your assignment",
      de: "Nicht mehr Ihr Auftrag",
      es: "Esta asignación ya no es suya",
      fr: "Cette mission n’est plus la vôtre",
      ar: "لم تعد هذه المهمة لك",
    },
    message: {
      en: "The project host has moved or withdrawn it. What you already did there is still sent.",
      de: "Die Projektleitung hat ihn neu vergeben oder zurückgezogen. Ihre bisherige Arbeit dort wird trotzdem gesendet.",
      es: "El responsable del proyecto la ha reasignado o retirado. Lo que ya hizo allí se enviará igualmente.",
      fr: "Le responsable du projet l’a réattribuée ou retirée. Ce que vous y avez déjà fait sera tout de même envoyé.",
      ar: "نقلها مسؤول المشروع أو سحبها. سيُرسل ما أنجزته فيها على أي حال.",
    },
  },
  "needs-rows": {
    title: {
      en: "A list is missing",
      de: "Eine Liste fehlt",
      es: "Falta una lista",
      fr: "Il manque une liste",
      ar: "هناك قائمة ناقصة",
    },
    message: {
      en: "This interview needs a list that is not on the device yet. Connect and use Update projects.",
      de: "Dieses Interview braucht eine Liste, die noch nicht auf dem Gerät ist. Gehen Sie online und wählen Sie „Projekte aktualisieren“.",
      es: "Esta entrevista necesita una lista que aún no está en el dispositivo. Conéctese y use Actualizar proyectos.",
      fr: "Cet entretien a besoin d’une liste qui n’est pas encore sur l’appareil. Connectez-vous et utilisez Actualiser les projets.",
      ar: "تحتاج هذه المقابلة إلى قائمة لم تصل إلى الجهاز بعد. اتصل بالشبكة واستخدم «تحديث المشاريع».",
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
