import { defineWording } from "./define-wording";

/** What the list of interviews says when a filter finds none. */
export const emptyInterviews = defineWording({
  all: {
    title: {
      en: "No interviews on this device",
      de: "Keine Interviews auf diesem Gerät",
      es: "No hay entrevistas en este dispositivo",
      fr: "Aucun entretien sur cet appareil",
      ar: "لا توجد مقابلات على هذا الجهاز",
    },
    message: {
      en: "Go back and start an interview. Each one appears here from its first answer.",
      de: "Gehen Sie zurück und starten Sie ein Interview. Jedes erscheint hier ab der ersten Antwort.",
      es: "Vuelva atrás e inicie una entrevista. Cada una aparece aquí desde su primera respuesta.",
      fr: "Revenez en arrière et commencez un entretien. Chacun apparaît ici dès sa première réponse.",
      ar: "ارجع وابدأ مقابلة. تظهر كل مقابلة هنا بعد أول إجابة.",
    },
  },
  in_progress: {
    title: {
      en: "Nothing in progress",
      de: "Nichts begonnen",
      es: "Nada en curso",
      fr: "Rien en cours",
      ar: "لا توجد مقابلات جارية",
    },
    message: {
      en: "An interview that you pause waits here until you resume it.",
      de: "Ein pausiertes Interview wartet hier, bis Sie es fortsetzen.",
      es: "Una entrevista en pausa espera aquí hasta que la reanude.",
      fr: "Un entretien mis en pause attend ici que vous le repreniez.",
      ar: "تبقى المقابلة التي توقفها مؤقتًا هنا حتى تستأنفها.",
    },
  },
  complete: {
    title: {
      en: "Nothing waits to be sent",
      de: "Nichts wartet auf das Senden",
      es: "No hay nada pendiente de envío",
      fr: "Rien n’attend d’être envoyé",
      ar: "لا شيء ينتظر الإرسال",
    },
    message: {
      en: "A finished interview stays here until the server has it.",
      de: "Ein beendetes Interview bleibt hier, bis der Server es hat.",
      es: "Una entrevista terminada sigue aquí hasta que llega al servidor.",
      fr: "Un entretien terminé reste ici jusqu’à ce que le serveur l’ait reçu.",
      ar: "تبقى المقابلة المنتهية هنا حتى تصل إلى الخادم.",
    },
  },
  sent: {
    title: {
      en: "No sent interviews on this device",
      de: "Keine gesendeten Interviews auf diesem Gerät",
      es: "No hay entrevistas enviadas en este dispositivo",
      fr: "Aucun entretien envoyé sur cet appareil",
      ar: "لا توجد مقابلات مرسلة على هذا الجهاز",
    },
    message: {
      en: "To send finished ones now, use Send data in the menu of Projects.",
      de: "Um beendete jetzt zu senden, wählen Sie „Daten senden“ im Menü unter „Projekte“.",
      es: "Para enviar ahora las terminadas, use Enviar datos en el menú de Proyectos.",
      fr: "Pour envoyer ceux qui sont terminés, utilisez Envoyer les données dans le menu de Projets.",
      ar: "لإرسال المقابلات المنتهية الآن، استخدم «إرسال البيانات» في قائمة «المشاريع».",
    },
  },
  error: {
    title: {
      en: "No errors",
      de: "Keine Fehler",
      es: "No hay errores",
      fr: "Aucune erreur",
      ar: "لا توجد أخطاء",
    },
    message: {
      en: "An interview that cannot be sent shows here, with why.",
      de: "Ein Interview, das sich nicht senden lässt, erscheint hier mit dem Grund.",
      es: "Una entrevista que no se puede enviar aparece aquí, con el motivo.",
      fr: "Un entretien impossible à envoyer apparaît ici, avec la raison.",
      ar: "تظهر هنا المقابلة التي يتعذّر إرسالها، مع السبب.",
    },
  },
});
