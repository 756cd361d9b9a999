import { defineWording } from "./define-wording";

export const syncWording = defineWording({
  title: {
    en: "Send data",
    de: "Daten senden",
    es: "Enviar datos",
    fr: "Envoyer les données",
    ar: "إرسال البيانات",
  },
  retry: {
    en: "Retry",
    de: "Wiederholen",
    es: "Reintentar",
    fr: "Réessayer",
    ar: "إعادة المحاولة",
  },
  send: { en: "Send", de: "Senden", es: "Enviar", fr: "Envoyer", ar: "إرسال" },
  sendNow: {
    en: "Send now",
    de: "Jetzt senden",
    es: "Enviar ahora",
    fr: "Envoyer maintenant",
    ar: "أرسل الآن",
  },
  done: { en: "Done", de: "Fertig", es: "Listo", fr: "Terminé", ar: "تم" },
  closingStopsNothing: {
    en: "You can close this. Sending carries on.",
    de: "Sie können dies schließen. Das Senden läuft weiter.",
    es: "Puede cerrar esto. El envío continúa.",
    fr: "Vous pouvez fermer. L’envoi continue.",
    ar: "يمكنك الإغلاق، وسيستمر الإرسال.",
  },
  overallProgress: {
    en: "All interviews",
    de: "Alle Interviews",
    es: "Todas las entrevistas",
    fr: "Tous les entretiens",
    ar: "كل المقابلات",
  },

  sending: {
    en: "Sending…",
    de: "Wird gesendet …",
    es: "Enviando…",
    fr: "Envoi en cours…",
    ar: "جارٍ الإرسال…",
  },
  sentOf: {
    en: { one: "{sent} of {count} interview sent", other: "{sent} of {count} interviews sent" },
    de: {
      one: "{sent} von {count} Interview gesendet",
      other: "{sent} von {count} Interviews gesendet",
    },
    es: {
      one: "{sent} de {count} entrevista enviada",
      other: "{sent} de {count} entrevistas enviadas",
    },
    fr: "Entretiens envoyés : {sent} sur {count}",
    ar: {
      one: "أُرسلت {sent} من مقابلة واحدة",
      two: "أُرسلت {sent} من مقابلتين",
      few: "أُرسلت {sent} من {count} مقابلات",
      many: "أُرسلت {sent} من {count} مقابلة",
      other: "أُرسلت {sent} من {count} مقابلة",
    },
  },
  notSent: {
    en: { one: "{count} interview not sent", other: "{count} interviews not sent" },
    de: { one: "{count} Interview nicht gesendet", other: "{count} Interviews nicht gesendet" },
    es: { one: "{count} entrevista sin enviar", other: "{count} entrevistas sin enviar" },
    fr: { one: "{count} entretien non envoyé", other: "{count} entretiens non envoyés" },
    ar: {
      one: "لم تُرسل مقابلة واحدة",
      two: "لم تُرسل مقابلتان",
      few: "لم تُرسل {count} مقابلات",
      many: "لم تُرسل {count} مقابلة",
      other: "لم تُرسل {count} مقابلة",
    },
  },
  safeHere: {
    en: "Unsent work is safe on this device.",
    de: "Ungesendetes ist auf diesem Gerät sicher.",
    es: "Lo no enviado está a salvo en este dispositivo.",
    fr: "Le travail non envoyé est en sécurité sur cet appareil.",
    ar: "العمل غير المرسل محفوظ على هذا الجهاز.",
  },
  waiting: {
    en: { one: "{count} interview waiting", other: "{count} interviews waiting" },
    de: { one: "{count} Interview wartet", other: "{count} Interviews warten" },
    es: { one: "{count} entrevista en espera", other: "{count} entrevistas en espera" },
    fr: { one: "{count} entretien en attente", other: "{count} entretiens en attente" },
    ar: {
      one: "مقابلة واحدة في الانتظار",
      two: "مقابلتان في الانتظار",
      few: "{count} مقابلات في الانتظار",
      many: "{count} مقابلة في الانتظار",
      other: "{count} مقابلة في الانتظار",
    },
  },
  offlineAutomatic: {
    en: "Safe on this device. Sending starts once you are online.",
    de: "Sicher gespeichert. Das Senden beginnt, sobald Sie online sind.",
    es: "A salvo en este dispositivo. El envío empezará al haber conexión.",
    fr: "En sécurité sur cet appareil. L’envoi commencera au retour du réseau.",
    ar: "محفوظة على هذا الجهاز. يبدأ الإرسال عند توفر اتصال.",
  },
  offlineManual: {
    en: "Safe on this device. Send once you are online.",
    de: "Sicher gespeichert. Senden Sie, sobald Sie online sind.",
    es: "A salvo en este dispositivo. Envíe cuando tenga conexión.",
    fr: "En sécurité sur cet appareil. Envoyez au retour du réseau.",
    ar: "محفوظة على هذا الجهاز. أرسلها عند توفر اتصال.",
  },
  onlineAutomatic: {
    en: "Sending starts by itself shortly.",
    de: "Das Senden beginnt gleich von selbst.",
    es: "El envío empezará solo en breve.",
    fr: "L’envoi va commencer de lui-même.",
    ar: "يبدأ الإرسال تلقائيًا بعد قليل.",
  },
  onlineManual: {
    en: "Automatic sending is off.",
    de: "Automatisches Senden ist aus.",
    es: "El envío automático está desactivado.",
    fr: "L’envoi automatique est désactivé.",
    ar: "الإرسال التلقائي متوقف.",
  },
  allSent: {
    en: "Everything is sent",
    de: "Alles ist gesendet",
    es: "Todo está enviado",
    fr: "Tout est envoyé",
    ar: "أُرسل كل شيء",
  },
  finishedSent: {
    en: "All finished work is sent",
    de: "Alles Beendete ist gesendet",
    es: "Todo lo terminado está enviado",
    fr: "Tout le travail terminé est envoyé",
    ar: "أُرسل كل العمل المنتهي",
  },
  paused: {
    en: {
      one: "{count} interview still in progress",
      other: "{count} interviews still in progress",
    },
    de: {
      one: "{count} Interview noch nicht beendet",
      other: "{count} Interviews noch nicht beendet",
    },
    es: { one: "{count} entrevista aún en curso", other: "{count} entrevistas aún en curso" },
    fr: { one: "{count} entretien encore en cours", other: "{count} entretiens encore en cours" },
    ar: {
      one: "لم تكتمل بعدُ مقابلة واحدة",
      two: "لم تكتمل بعدُ مقابلتان",
      few: "لم تكتمل بعدُ {count} مقابلات",
      many: "لم تكتمل بعدُ {count} مقابلة",
      other: "لم تكتمل بعدُ {count} مقابلة",
    },
  },
  pausedAdvice: {
    en: "A paused interview is only on this device. Finish it or break it off to send it.",
    de: "Ein pausiertes Interview ist nur auf diesem Gerät. Beenden Sie es oder brechen Sie es ab, um es zu senden.",
    es: "Una entrevista en pausa solo está en este dispositivo. Termínela o interrúmpala para enviarla.",
    fr: "Un entretien en pause n’existe que sur cet appareil. Terminez-le ou abandonnez-le pour l’envoyer.",
    ar: "المقابلة المتوقفة مؤقتًا موجودة على هذا الجهاز فقط. أكملها أو اقطعها لإرسالها.",
  },
  confirmed: {
    en: {
      one: "The server has confirmed {count} interview.",
      other: "The server has confirmed {count} interviews.",
    },
    de: {
      one: "Der Server hat {count} Interview bestätigt.",
      other: "Der Server hat {count} Interviews bestätigt.",
    },
    es: {
      one: "El servidor ha confirmado {count} entrevista.",
      other: "El servidor ha confirmado {count} entrevistas.",
    },
    fr: {
      one: "Le serveur a confirmé {count} entretien.",
      other: "Le serveur a confirmé {count} entretiens.",
    },
    ar: {
      one: "أكّد الخادم استلام مقابلة واحدة.",
      two: "أكّد الخادم استلام مقابلتين.",
      few: "أكّد الخادم استلام {count} مقابلات.",
      many: "أكّد الخادم استلام {count} مقابلة.",
      other: "أكّد الخادم استلام {count} مقابلة.",
    },
  },
  confirmedWithFiles: {
    en: {
      one: "The server has confirmed {count} interview and {files}.",
      other: "The server has confirmed {count} interviews and {files}.",
    },
    de: {
      one: "Der Server hat {count} Interview und {files} bestätigt.",
      other: "Der Server hat {count} Interviews und {files} bestätigt.",
    },
    es: {
      one: "El servidor ha confirmado {count} entrevista y {files}.",
      other: "El servidor ha confirmado {count} entrevistas y {files}.",
    },
    fr: {
      one: "Le serveur a confirmé {count} entretien et {files}.",
      other: "Le serveur a confirmé {count} entretiens et {files}.",
    },
    ar: {
      one: "أكّد الخادم استلام مقابلة واحدة و{files}.",
      two: "أكّد الخادم استلام مقابلتين و{files}.",
      few: "أكّد الخادم استلام {count} مقابلات و{files}.",
      many: "أكّد الخادم استلام {count} مقابلة و{files}.",
      other: "أكّد الخادم استلام {count} مقابلة و{files}.",
    },
  },
  confirmedFiles: {
    en: { one: "{count} file", other: "{count} files" },
    de: { one: "{count} Datei", other: "{count} Dateien" },
    es: { one: "{count} archivo", other: "{count} archivos" },
    fr: { one: "{count} fichier", other: "{count} fichiers" },
    ar: {
      one: "ملف واحد",
      two: "ملفين",
      few: "{count} ملفات",
      many: "{count} ملفًا",
      other: "{count} ملف",
    },
  },
  notReached: {
    en: "Server not reached",
    de: "Server nicht erreicht",
    es: "Servidor no disponible",
    fr: "Serveur injoignable",
    ar: "تعذّر الوصول إلى الخادم",
  },
  tracesWaiting: {
    en: {
      one: "Your project host has not yet been told of {count} deleted interview.",
      other: "Your project host has not yet been told of {count} deleted interviews.",
    },
    de: {
      one: "{count} gelöschtes Interview wurde der Projektleitung noch nicht gemeldet.",
      other: "{count} gelöschte Interviews wurden der Projektleitung noch nicht gemeldet.",
    },
    es: {
      one: "Aún no se ha avisado al responsable de {count} entrevista eliminada.",
      other: "Aún no se ha avisado al responsable de {count} entrevistas eliminadas.",
    },
    fr: {
      one: "{count} entretien supprimé n’a pas encore été signalé au responsable.",
      other: "{count} entretiens supprimés n’ont pas encore été signalés au responsable.",
    },
    ar: "المقابلات المحذوفة التي لم يُبلَّغ بها مسؤول المشروع بعد: {count}",
  },
  nothingToSend: {
    en: "Nothing to send",
    de: "Nichts zu senden",
    es: "Nada que enviar",
    fr: "Rien à envoyer",
    ar: "لا شيء للإرسال",
  },
  nothingWaits: {
    en: "No finished interview is waiting.",
    de: "Kein beendetes Interview wartet.",
    es: "No hay entrevistas terminadas en espera.",
    fr: "Aucun entretien terminé n’est en attente.",
    ar: "لا توجد مقابلة منتهية في الانتظار.",
  },

  status: {
    failed: { en: "Error", de: "Fehler", es: "Error", fr: "Erreur", ar: "خطأ" },
    sending: { en: "Sending", de: "Wird gesendet", es: "Enviando", fr: "Envoi", ar: "قيد الإرسال" },
    waiting: { en: "Waiting", de: "Wartet", es: "En espera", fr: "En attente", ar: "في الانتظار" },
    sent: { en: "Sent", de: "Gesendet", es: "Enviada", fr: "Envoyé", ar: "مرسلة" },
  },
  answers: { en: "Answers", de: "Antworten", es: "Respuestas", fr: "Réponses", ar: "الإجابات" },
  answerCount: {
    en: { one: "{count} answer", other: "{count} answers" },
    de: { one: "{count} Antwort", other: "{count} Antworten" },
    es: { one: "{count} respuesta", other: "{count} respuestas" },
    fr: { one: "{count} réponse", other: "{count} réponses" },
    ar: {
      one: "إجابة واحدة",
      two: "إجابتان",
      few: "{count} إجابات",
      many: "{count} إجابة",
      other: "{count} إجابة",
    },
  },
  kind: {
    photo: { en: "Photo", de: "Foto", es: "Foto", fr: "Photo", ar: "صورة" },
    audio: { en: "Recording", de: "Aufnahme", es: "Grabación", fr: "Enregistrement", ar: "تسجيل" },
  },
  bytesOf: {
    en: "{stored} of {size}",
    de: "{stored} von {size}",
    es: "{stored} de {size}",
    fr: "{stored} sur {size}",
    ar: "{stored} من {size}",
  },
});

export function describeConfirmed(count: number, fileCount: number): string {
  if (fileCount === 0) return syncWording.confirmed({ count });
  const files = syncWording.confirmedFiles({ count: fileCount });
  return syncWording.confirmedWithFiles({ count, files });
}
