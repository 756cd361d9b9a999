import { formatNumber } from "@/utils/app-language";

import { defineWording } from "./define-wording";

export const menuWording = defineWording({
  update: {
    en: "Update projects",
    de: "Projekte aktualisieren",
    es: "Actualizar proyectos",
    fr: "Actualiser les projets",
    ar: "تحديث المشاريع",
  },
  send: {
    en: "Send data",
    de: "Daten senden",
    es: "Enviar datos",
    fr: "Envoyer les données",
    ar: "إرسال البيانات",
  },
  settings: { en: "Settings", de: "Einstellungen", es: "Ajustes", fr: "Réglages", ar: "الإعدادات" },
  signOut: {
    en: "Sign out",
    de: "Abmelden",
    es: "Cerrar sesión",
    fr: "Se déconnecter",
    ar: "تسجيل الخروج",
  },
});

export const projectsWording = defineWording({
  title: { en: "Projects", de: "Projekte", es: "Proyectos", fr: "Projets", ar: "المشاريع" },
  empty: {
    en: "No projects yet — use Update projects",
    de: "Noch keine Projekte – wählen Sie „Projekte aktualisieren“",
    es: "Aún no hay proyectos: use Actualizar proyectos",
    fr: "Pas encore de projet : utilisez Actualiser les projets",
    ar: "لا توجد مشاريع بعد — استخدم «تحديث المشاريع»",
  },
  emptyHint: {
    en: "It downloads everything that you need to work without a connection.",
    de: "Dabei wird alles geladen, was Sie für die Arbeit ohne Verbindung brauchen.",
    es: "Descarga todo lo necesario para trabajar sin conexión.",
    fr: "Tout ce qu’il faut pour travailler sans connexion sera téléchargé.",
    ar: "ينزّل كل ما تحتاج إليه للعمل دون اتصال.",
  },
  summary: {
    en: "Your interviews",
    de: "Ihre Interviews",
    es: "Sus entrevistas",
    fr: "Vos entretiens",
    ar: "مقابلاتك",
  },
  inProgress: { en: "In progress", de: "Begonnen", es: "En curso", fr: "En cours", ar: "جارية" },
  unsent: { en: "Unsent", de: "Ungesendet", es: "Sin enviar", fr: "À envoyer", ar: "غير مرسلة" },
  sent: { en: "Sent", de: "Gesendet", es: "Enviadas", fr: "Envoyés", ar: "مرسلة" },
  updating: {
    en: "Updating projects…",
    de: "Projekte werden aktualisiert …",
    es: "Actualizando proyectos…",
    fr: "Actualisation des projets…",
    ar: "جارٍ تحديث المشاريع…",
  },
  lastSync: {
    en: "Last sync {ago}",
    de: "Letzter Abgleich {ago}",
    es: "Última sincronización {ago}",
    fr: "Dernière synchro {ago}",
    ar: "آخر مزامنة {ago}",
  },
  version: {
    en: "Version {version}",
    de: "Version {version}",
    es: "Versión {version}",
    fr: "Version {version}",
    ar: "الإصدار {version}",
  },
  unsentCount: {
    en: "{count} unsent",
    de: "{count} ungesendet",
    es: "{count} sin enviar",
    fr: "{count} à envoyer",
    ar: "غير مرسلة: {count}",
  },
  inProgressCount: {
    en: "{count} in progress",
    de: "{count} begonnen",
    es: "{count} en curso",
    fr: "{count} en cours",
    ar: "جارية: {count}",
  },
  synced: {
    en: "Synced {ago}",
    de: "Abgleich {ago}",
    es: "Sincronizado {ago}",
    fr: "Synchro {ago}",
    ar: "المزامنة {ago}",
  },
  figure: {
    en: "{done} of {target}",
    de: "{done} von {target}",
    es: "{done} de {target}",
    fr: "{done} sur {target}",
    ar: "{done} من {target}",
  },
});

/** "12 of 40", or "12" when there is no target. */
export function describeFigure({ count, target }: { count: number; target: number | null }) {
  return target === null ? formatNumber(count) : projectsWording.figure({ done: count, target });
}

export const signOutWording = defineWording({
  title: {
    en: "Sign out?",
    de: "Abmelden?",
    es: "¿Cerrar sesión?",
    fr: "Se déconnecter ?",
    ar: "هل تريد تسجيل الخروج؟",
  },
  message: {
    en: "Signing in again needs a connection.",
    de: "Für die erneute Anmeldung brauchen Sie eine Verbindung.",
    es: "Para volver a iniciar sesión necesitará conexión.",
    fr: "Il faudra un réseau pour vous reconnecter.",
    ar: "يلزم اتصال لتسجيل الدخول مجددًا.",
  },
  messageOffline: {
    en: "You can sign in again on this device with your password, also without a connection.",
    de: "Sie können sich auf diesem Gerät mit Ihrem Passwort wieder anmelden, auch ohne Verbindung.",
    es: "Puede volver a iniciar sesión en este dispositivo con su contraseña, incluso sin conexión.",
    fr: "Vous pourrez vous reconnecter sur cet appareil avec votre mot de passe, même sans réseau.",
    ar: "يمكنك تسجيل الدخول مجددًا على هذا الجهاز بكلمة مرورك، حتى دون اتصال.",
  },
  unsentTitle: {
    en: {
      one: "{count} interview has not been sent",
      other: "{count} interviews have not been sent",
    },
    de: {
      one: "{count} Interview wurde nicht gesendet",
      other: "{count} Interviews wurden nicht gesendet",
    },
    es: {
      one: "{count} entrevista no se ha enviado",
      other: "{count} entrevistas no se han enviado",
    },
    fr: {
      one: "{count} entretien n’a pas été envoyé",
      other: "{count} entretiens n’ont pas été envoyés",
    },
    ar: {
      one: "لم تُرسل مقابلة واحدة",
      two: "لم تُرسل مقابلتان",
      few: "لم تُرسل {count} مقابلات",
      many: "لم تُرسل {count} مقابلة",
      other: "لم تُرسل {count} مقابلة",
    },
  },
  withPaused: {
    en: "{unsent} ({count} paused)",
    de: "{unsent} ({count} pausiert)",
    es: "{unsent} ({count} en pausa)",
    fr: "{unsent} ({count} en pause)",
    ar: "{unsent} (المتوقفة مؤقتًا: {count})",
  },
  unsent: {
    en: "Unsent work stays on this device. Only {userName} can see and send it, after signing in again.",
    de: "Ungesendetes bleibt auf diesem Gerät. Nur {userName} kann es nach erneuter Anmeldung sehen und senden.",
    es: "Lo no enviado se queda en este dispositivo. Solo {userName} podrá verlo y enviarlo, tras volver a iniciar sesión.",
    fr: "Le travail non envoyé reste sur cet appareil. Seul le compte {userName} pourra le voir et l’envoyer, une fois reconnecté.",
    ar: "يبقى العمل غير المرسل على هذا الجهاز. لا يمكن رؤيته وإرساله إلا بتسجيل الدخول مجددًا بحساب {userName}.",
  },
  failed: {
    en: "This device could not sign you out. Try again.",
    de: "Das Abmelden ist fehlgeschlagen. Versuchen Sie es erneut.",
    es: "No se pudo cerrar la sesión. Vuelva a intentarlo.",
    fr: "La déconnexion a échoué. Réessayez.",
    ar: "تعذّر تسجيل الخروج. حاول مجددًا.",
  },
});

export function describeUnsent(count: number, paused: number): string {
  const unsent = signOutWording.unsentTitle({ count });
  return paused > 0 ? signOutWording.withPaused({ unsent, count: paused }) : unsent;
}
