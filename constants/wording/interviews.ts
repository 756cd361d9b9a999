import type { InterviewState } from "@/lib/db/interview.types";
import type { Outcome } from "@/lib/engine";

import { defineWording } from "./define-wording";

export type InterviewFilter = InterviewState | "all";

/** The state `complete` reads "Unsent", so that it is not confused with the outcome "Complete". */
const UNSENT = {
  en: "Unsent",
  de: "Ungesendet",
  es: "Sin enviar",
  fr: "À envoyer",
  ar: "غير مرسلة",
} as const;

export const filterLabels: Record<InterviewFilter, string> = defineWording({
  all: { en: "All", de: "Alle", es: "Todas", fr: "Tous", ar: "الكل" },
  in_progress: { en: "In progress", de: "Begonnen", es: "En curso", fr: "En cours", ar: "جارية" },
  complete: UNSENT,
  sent: { en: "Sent", de: "Gesendet", es: "Enviadas", fr: "Envoyés", ar: "مرسلة" },
  error: { en: "Error", de: "Fehler", es: "Error", fr: "Erreur", ar: "خطأ" },
});

export const stateLabels: Record<InterviewState, string> = defineWording({
  in_progress: { en: "In progress", de: "Begonnen", es: "En curso", fr: "En cours", ar: "جارية" },
  complete: UNSENT,
  sent: { en: "Sent", de: "Gesendet", es: "Enviada", fr: "Envoyé", ar: "مرسلة" },
  error: { en: "Error", de: "Fehler", es: "Error", fr: "Erreur", ar: "خطأ" },
});

export const outcomeLabels: Record<Outcome, string> = defineWording({
  complete: { en: "Complete", de: "Vollständig", es: "Completa", fr: "Complet", ar: "مكتملة" },
  screened_out: {
    en: "Screened out",
    de: "Nicht in der Zielgruppe",
    es: "Fuera de perfil",
    fr: "Hors cible",
    ar: "خارج الفئة",
  },
  quota_full: {
    en: "Quota full",
    de: "Quote erfüllt",
    es: "Cuota cubierta",
    fr: "Quota atteint",
    ar: "الحصة مكتملة",
  },
  broken_off: {
    en: "Broken off",
    de: "Abgebrochen",
    es: "Interrumpida",
    fr: "Abandonné",
    ar: "مقطوعة",
  },
});

export const interviewsWording = defineWording({
  title: {
    en: "Interviews",
    de: "Interviews",
    es: "Entrevistas",
    fr: "Entretiens",
    ar: "المقابلات",
  },
  filter: { en: "Show", de: "Anzeigen", es: "Mostrar", fr: "Afficher", ar: "عرض" },
  answers: {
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
  files: {
    en: { one: "{count} file", other: "{count} files" },
    de: { one: "{count} Datei", other: "{count} Dateien" },
    es: { one: "{count} archivo", other: "{count} archivos" },
    fr: { one: "{count} fichier", other: "{count} fichiers" },
    ar: {
      one: "ملف واحد",
      two: "ملفان",
      few: "{count} ملفات",
      many: "{count} ملفًا",
      other: "{count} ملف",
    },
  },
  practice: { en: "Practice", de: "Übung", es: "Práctica", fr: "Essai", ar: "تدريب" },
  note: { en: "Note", de: "Notiz", es: "Nota", fr: "Note", ar: "ملاحظة" },
  resume: { en: "Resume", de: "Fortsetzen", es: "Reanudar", fr: "Reprendre", ar: "استئناف" },
  review: { en: "Review", de: "Ansehen", es: "Revisar", fr: "Relire", ar: "مراجعة" },
  retry: {
    en: "Retry",
    de: "Wiederholen",
    es: "Reintentar",
    fr: "Réessayer",
    ar: "إعادة المحاولة",
  },
  delete: { en: "Delete", de: "Löschen", es: "Eliminar", fr: "Supprimer", ar: "حذف" },
  deleteNamed: {
    en: "Delete {name}",
    de: "{name} löschen",
    es: "Eliminar {name}",
    fr: "Supprimer {name}",
    ar: "حذف {name}",
  },
});

export const deleteWording = defineWording({
  title: {
    en: "Delete this interview?",
    de: "Dieses Interview löschen?",
    es: "¿Eliminar esta entrevista?",
    fr: "Supprimer cet entretien ?",
    ar: "هل تريد حذف هذه المقابلة؟",
  },
  unsent: {
    en: "“{name}” has not been sent. Its answers, photos and recordings will be gone for good.",
    de: "„{name}“ wurde nicht gesendet. Antworten, Fotos und Aufnahmen gehen endgültig verloren.",
    es: "«{name}» no se ha enviado. Sus respuestas, fotos y grabaciones se perderán para siempre.",
    fr: "« {name} » n’a pas été envoyé. Ses réponses, photos et enregistrements seront définitivement perdus.",
    ar: "لم تُرسل «{name}». ستُفقد إجاباتها وصورها وتسجيلاتها نهائيًا.",
  },
  partlySent: {
    en: "“{name}” will be gone from this device for good.",
    de: "„{name}“ wird endgültig von diesem Gerät gelöscht.",
    es: "«{name}» se eliminará de este dispositivo para siempre.",
    fr: "« {name} » sera définitivement supprimé de cet appareil.",
    ar: "ستُحذف «{name}» من هذا الجهاز نهائيًا.",
  },
  trace: {
    en: "Your project host will see who deleted it, when, and how far it had come.",
    de: "Die Projektleitung sieht, wer es wann gelöscht hat und wie weit es war.",
    es: "El responsable del proyecto verá quién la eliminó, cuándo y hasta dónde había llegado.",
    fr: "Le responsable du projet verra qui l’a supprimé, quand, et où il en était.",
    ar: "سيرى مسؤول المشروع من حذفها ومتى وإلى أين وصلت.",
  },
  onServerTitle: {
    en: "Part of it may already be on the server",
    de: "Ein Teil kann schon auf dem Server sein",
    es: "Puede que una parte ya esté en el servidor",
    fr: "Une partie est peut-être déjà sur le serveur",
    ar: "ربما وصل جزء منها إلى الخادم",
  },
  onServer: {
    en: "Deleting it here does not remove that part. Tell your project host.",
    de: "Das Löschen hier entfernt diesen Teil nicht. Informieren Sie die Projektleitung.",
    es: "Eliminarla aquí no borra esa parte. Avise al responsable del proyecto.",
    fr: "Le supprimer ici n’efface pas cette partie. Prévenez le responsable du projet.",
    ar: "حذفها هنا لا يزيل ذلك الجزء. أبلغ مسؤول المشروع.",
  },
  failed: {
    en: "The interview could not be deleted. Try again.",
    de: "Das Interview konnte nicht gelöscht werden. Versuchen Sie es erneut.",
    es: "No se pudo eliminar la entrevista. Vuelva a intentarlo.",
    fr: "L’entretien n’a pas pu être supprimé. Réessayez.",
    ar: "تعذّر حذف المقابلة. حاول مجددًا.",
  },
  deleted: {
    en: "Interview deleted",
    de: "Interview gelöscht",
    es: "Entrevista eliminada",
    fr: "Entretien supprimé",
    ar: "حُذفت المقابلة",
  },
  alreadySent: {
    en: "It was sent just now, so it was not deleted",
    de: "Es wurde gerade gesendet und daher nicht gelöscht",
    es: "Se acaba de enviar, así que no se eliminó",
    fr: "Il vient d’être envoyé et n’a donc pas été supprimé",
    ar: "أُرسلت للتو، لذا لم تُحذف",
  },
});

export const damagedWording = defineWording({
  title: {
    en: {
      one: "{count} interview on this device cannot be read",
      other: "{count} interviews on this device cannot be read",
    },
    de: {
      one: "{count} Interview auf diesem Gerät ist nicht lesbar",
      other: "{count} Interviews auf diesem Gerät sind nicht lesbar",
    },
    es: {
      one: "{count} entrevista de este dispositivo no se puede leer",
      other: "{count} entrevistas de este dispositivo no se pueden leer",
    },
    fr: {
      one: "{count} entretien de cet appareil est illisible",
      other: "{count} entretiens de cet appareil sont illisibles",
    },
    ar: {
      one: "تعذّرت قراءة مقابلة واحدة على هذا الجهاز",
      two: "تعذّرت قراءة مقابلتين على هذا الجهاز",
      few: "تعذّرت قراءة {count} مقابلات على هذا الجهاز",
      many: "تعذّرت قراءة {count} مقابلة على هذا الجهاز",
      other: "تعذّرت قراءة {count} مقابلة على هذا الجهاز",
    },
  },
  kept: {
    en: "Nothing was deleted, and the others are not affected. Please tell your project host.",
    de: "Nichts wurde gelöscht, und die anderen sind nicht betroffen. Bitte informieren Sie die Projektleitung.",
    es: "No se ha borrado nada y las demás no están afectadas. Avise al responsable del proyecto.",
    fr: "Rien n’a été supprimé, et les autres ne sont pas touchés. Veuillez prévenir le responsable du projet.",
    ar: "لم يُحذف شيء، ولم تتأثر المقابلات الأخرى. يرجى إبلاغ مسؤول المشروع.",
  },
  newer: {
    en: "A newer version of Fieldlark stored this work. Nothing was deleted. Update the app to open and send it.",
    de: "Eine neuere Version von Fieldlark hat diese Daten gespeichert. Nichts wurde gelöscht. Aktualisieren Sie die App, um sie zu öffnen und zu senden.",
    es: "Una versión más reciente de Fieldlark guardó este trabajo. No se ha borrado nada. Actualice la aplicación para abrirlo y enviarlo.",
    fr: "Une version plus récente de Fieldlark a enregistré ce travail. Rien n’a été supprimé. Mettez l’application à jour pour l’ouvrir et l’envoyer.",
    ar: "حفظ إصدار أحدث من Fieldlark هذا العمل. لم يُحذف شيء. حدّث التطبيق لفتحه وإرساله.",
  },
  hasCopy: {
    en: "A backup from the last page turn, or from the end of the interview, can be restored.",
    de: "Eine Sicherung vom letzten Seitenwechsel oder vom Ende des Interviews lässt sich wiederherstellen.",
    es: "Se puede restaurar una copia del último cambio de página o del final de la entrevista.",
    fr: "Une sauvegarde du dernier changement de page ou de la fin de l’entretien peut être restaurée.",
    ar: "يمكن استعادة نسخة احتياطية من آخر انتقال بين الصفحات أو من نهاية المقابلة.",
  },
  restore: {
    en: "Restore from backup",
    de: "Wiederherstellen",
    es: "Restaurar la copia",
    fr: "Restaurer la sauvegarde",
    ar: "استعادة النسخة الاحتياطية",
  },
  failed: {
    en: "The backup could not be restored. Free some space and try again.",
    de: "Die Sicherung ließ sich nicht wiederherstellen. Geben Sie Speicher frei und versuchen Sie es erneut.",
    es: "No se pudo restaurar la copia. Libere espacio y vuelva a intentarlo.",
    fr: "La sauvegarde n’a pas pu être restaurée. Libérez de l’espace et réessayez.",
    ar: "تعذّرت استعادة النسخة الاحتياطية. وفّر بعض المساحة وحاول مجددًا.",
  },
});
