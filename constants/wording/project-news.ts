import { defineWording } from "./define-wording";

export const newsWording = defineWording({
  title: {
    en: "What has changed",
    de: "Was sich geändert hat",
    es: "Qué ha cambiado",
    fr: "Ce qui a changé",
    ar: "ما الذي تغيّر",
  },
  banner: {
    en: "Your projects have changed",
    de: "Ihre Projekte haben sich geändert",
    es: "Sus proyectos han cambiado",
    fr: "Vos projets ont changé",
    ar: "تغيّرت مشاريعك",
  },
  note: {
    en: "Your host’s note on version {version}",
    de: "Hinweis der Projektleitung zu Version {version}",
    es: "Nota del responsable sobre la versión {version}",
    fr: "Note du responsable sur la version {version}",
    ar: "ملاحظة المسؤول عن الإصدار {version}",
  },
  unreadNote: {
    en: "Unread note",
    de: "Ungelesener Hinweis",
    es: "Nota sin leer",
    fr: "Note non lue",
    ar: "ملاحظة غير مقروءة",
  },
  markRead: {
    en: "Mark as read",
    de: "Als gelesen markieren",
    es: "Marcar como leída",
    fr: "Marquer comme lue",
    ar: "تمت القراءة",
  },
  neverSynced: {
    en: "Not synced yet",
    de: "Noch nicht synchronisiert",
    es: "Aún sin sincronizar",
    fr: "Pas encore synchronisé",
    ar: "لم تتم المزامنة بعد",
  },
});
