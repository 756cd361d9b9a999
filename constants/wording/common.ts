import { defineWording } from "./define-wording";

export const APP_NAME = "Fieldlark";

export const commonWording = defineWording({
  cancel: { en: "Cancel", de: "Abbrechen", es: "Cancelar", fr: "Annuler", ar: "إلغاء" },
  close: { en: "Close", de: "Schließen", es: "Cerrar", fr: "Fermer", ar: "إغلاق" },
  goBack: { en: "Go back", de: "Zurück", es: "Volver", fr: "Retour", ar: "رجوع" },
  loading: {
    en: "Loading",
    de: "Wird geladen",
    es: "Cargando",
    fr: "Chargement",
    ar: "جارٍ التحميل",
  },
  menu: { en: "Menu", de: "Menü", es: "Menú", fr: "Menu", ar: "القائمة" },
  offline: {
    en: "Offline. Interviews are kept on this device.",
    de: "Offline. Interviews bleiben auf diesem Gerät.",
    es: "Sin conexión. Las entrevistas se guardan aquí.",
    fr: "Hors ligne. Les entretiens restent sur l’appareil.",
    ar: "لا يوجد اتصال. تُحفظ المقابلات على هذا الجهاز.",
  },
  tryAgain: {
    en: "Try again",
    de: "Erneut versuchen",
    es: "Reintentar",
    fr: "Réessayer",
    ar: "حاول مجددًا",
  },
});

export const crashWording = defineWording({
  title: {
    en: "Something went wrong",
    de: "Etwas ist schiefgegangen",
    es: "Algo ha salido mal",
    fr: "Un problème est survenu",
    ar: "حدث خطأ ما",
  },
  message: {
    en: "Every saved answer is still on this device. An interview that was open is waiting under Interviews.",
    de: "Alle gespeicherten Antworten sind noch auf diesem Gerät. Ein offenes Interview finden Sie unter „Interviews“.",
    es: "Todas las respuestas guardadas siguen en este dispositivo. Si había una entrevista abierta, está en Entrevistas.",
    fr: "Toutes les réponses enregistrées sont toujours sur cet appareil. Un entretien ouvert vous attend dans Entretiens.",
    ar: "كل الإجابات المحفوظة ما زالت على هذا الجهاز. تجد المقابلة التي كانت مفتوحة في «المقابلات».",
  },
  restart: {
    en: "Restart Fieldlark",
    de: "Fieldlark neu starten",
    es: "Reiniciar Fieldlark",
    fr: "Redémarrer Fieldlark",
    ar: "إعادة تشغيل Fieldlark",
  },
  details: {
    en: "If it happens again, give your project host this message:",
    de: "Falls es wieder passiert, geben Sie der Projektleitung diese Meldung:",
    es: "Si vuelve a ocurrir, dé este mensaje al responsable del proyecto:",
    fr: "Si cela se reproduit, transmettez ce message au responsable du projet :",
    ar: "إذا تكرر ذلك، فأبلغ مسؤول المشروع بهذه الرسالة:",
  },
});
