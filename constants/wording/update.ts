import type {
  ProjectChange,
  ProjectOutcome,
  ProjectUpdate,
} from "@/lib/services/update/update.types";

import { defineWording } from "./define-wording";
import { formatList } from "./formats";
import { projectWording } from "./project";
import { describeProjectProblem } from "./project-problems";

export const updateWording = defineWording({
  title: {
    en: "Update projects",
    de: "Projekte aktualisieren",
    es: "Actualizar proyectos",
    fr: "Actualiser les projets",
    ar: "تحديث المشاريع",
  },
  listing: {
    en: "Looking for your projects…",
    de: "Ihre Projekte werden gesucht …",
    es: "Buscando sus proyectos…",
    fr: "Recherche de vos projets…",
    ar: "جارٍ البحث عن مشاريعك…",
  },
  progress: {
    en: { one: "{done} of {count} project ready", other: "{done} of {count} projects ready" },
    de: { one: "{done} von {count} Projekt bereit", other: "{done} von {count} Projekten bereit" },
    es: { one: "{done} de {count} proyecto listo", other: "{done} de {count} proyectos listos" },
    fr: "Projets prêts : {done} sur {count}",
    ar: "المشاريع الجاهزة: {done} من {count}",
  },
  files: {
    en: { one: "{done} of {count} file · {size}", other: "{done} of {count} files · {size}" },
    de: { one: "{done} von {count} Datei · {size}", other: "{done} von {count} Dateien · {size}" },
    es: { one: "{done} de {count} archivo · {size}", other: "{done} de {count} archivos · {size}" },
    fr: {
      one: "{done} sur {count} fichier · {size}",
      other: "{done} sur {count} fichiers · {size}",
    },
    ar: {
      one: "{done} من ملف واحد · {size}",
      two: "{done} من ملفين · {size}",
      few: "{done} من {count} ملفات · {size}",
      many: "{done} من {count} ملفًا · {size}",
      other: "{done} من {count} ملف · {size}",
    },
  },
  bytesOf: {
    en: "{received} of {size}",
    de: "{received} von {size}",
    es: "{received} de {size}",
    fr: "{received} sur {size}",
    ar: "{received} من {size}",
  },
  waiting: {
    en: "Checking…",
    de: "Wird geprüft …",
    es: "Comprobando…",
    fr: "Vérification…",
    ar: "جارٍ التحقق…",
  },
  unfinished: {
    en: "Not finished",
    de: "Nicht abgeschlossen",
    es: "Sin terminar",
    fr: "Inachevé",
    ar: "لم يكتمل",
  },
  ready: {
    en: "Ready to work offline",
    de: "Bereit für die Arbeit offline",
    es: "Listo para trabajar sin conexión",
    fr: "Prêt pour le travail hors ligne",
    ar: "جاهز للعمل دون اتصال",
  },
  upToDate: {
    en: "Everything is up to date",
    de: "Alles ist aktuell",
    es: "Todo está al día",
    fr: "Tout est à jour",
    ar: "كل شيء محدَّث",
  },
  someFailed: {
    en: "Not everything arrived",
    de: "Nicht alles ist angekommen",
    es: "No ha llegado todo",
    fr: "Tout n’est pas arrivé",
    ar: "لم يصل كل شيء",
  },
  none: {
    en: "No projects are assigned to you",
    de: "Ihnen sind keine Projekte zugeteilt",
    es: "No tiene proyectos asignados",
    fr: "Aucun projet ne vous est attribué",
    ar: "لا توجد مشاريع مسندة إليك",
  },
  noneHint: {
    en: "Ask your project host, then update again.",
    de: "Fragen Sie die Projektleitung und aktualisieren Sie dann erneut.",
    es: "Consulte al responsable del proyecto y vuelva a actualizar.",
    fr: "Contactez le responsable du projet, puis actualisez à nouveau.",
    ar: "راجع مسؤول المشروع ثم حدّث مجددًا.",
  },
  done: { en: "Done", de: "Fertig", es: "Listo", fr: "Terminé", ar: "تم" },
});

export const changeLabels: Record<ProjectChange, string> = defineWording({
  new: { en: "New", de: "Neu", es: "Nuevo", fr: "Nouveau", ar: "جديد" },
  updated: { en: "Updated", de: "Aktualisiert", es: "Actualizado", fr: "Actualisé", ar: "حُدِّث" },
  reopened: { en: "Reopened", de: "Wieder offen", es: "Reabierto", fr: "Rouvert", ar: "أُعيد فتحه" },
  closed: { en: "Closed", de: "Geschlossen", es: "Cerrado", fr: "Clos", ar: "مغلق" },
  withdrawn: { en: "Withdrawn", de: "Zurückgezogen", es: "Retirado", fr: "Retiré", ar: "مسحوب" },
  failed: { en: "Failed", de: "Fehlgeschlagen", es: "Con error", fr: "Échec", ar: "فشل" },
  unchanged: { en: "Up to date", de: "Aktuell", es: "Al día", fr: "À jour", ar: "لا جديد" },
});

const changeCounts = defineWording({
  new: {
    en: "{count} new",
    de: "{count} neu",
    es: { one: "{count} nuevo", other: "{count} nuevos" },
    fr: { one: "{count} nouveau", other: "{count} nouveaux" },
    ar: "الجديدة {count}",
  },
  updated: {
    en: "{count} updated",
    de: "{count} aktualisiert",
    es: { one: "{count} actualizado", other: "{count} actualizados" },
    fr: { one: "{count} actualisé", other: "{count} actualisés" },
    ar: "المحدَّثة {count}",
  },
  reopened: {
    en: "{count} reopened",
    de: "{count} wieder offen",
    es: { one: "{count} reabierto", other: "{count} reabiertos" },
    fr: { one: "{count} rouvert", other: "{count} rouverts" },
    ar: "المعاد فتحها {count}",
  },
  closed: {
    en: "{count} closed",
    de: "{count} geschlossen",
    es: { one: "{count} cerrado", other: "{count} cerrados" },
    fr: "{count} clos",
    ar: "المغلقة {count}",
  },
  withdrawn: {
    en: "{count} withdrawn",
    de: "{count} zurückgezogen",
    es: { one: "{count} retirado", other: "{count} retirados" },
    fr: { one: "{count} retiré", other: "{count} retirés" },
    ar: "المسحوبة {count}",
  },
  failed: {
    en: "{count} failed",
    de: "{count} fehlgeschlagen",
    es: "{count} con error",
    fr: "{count} en échec",
    ar: "المتعذّرة {count}",
  },
});

const outcomeWording = defineWording({
  withdrawn: {
    en: "It is no longer assigned to you, and has left your list.",
    de: "Es ist Ihnen nicht mehr zugeteilt und wurde aus Ihrer Liste entfernt.",
    es: "Ya no lo tiene asignado y ha salido de su lista.",
    fr: "Il ne vous est plus attribué et a quitté votre liste.",
    ar: "لم يعد مسندًا إليك، وأُزيل من قائمتك.",
  },
  withdrawnWithUnsent: {
    en: {
      one: "It is no longer assigned to you, and stays for its {count} unsent interview.",
      other: "It is no longer assigned to you, and stays for its {count} unsent interviews.",
    },
    de: {
      one: "Es ist Ihnen nicht mehr zugeteilt und bleibt für {count} ungesendetes Interview erhalten.",
      other:
        "Es ist Ihnen nicht mehr zugeteilt und bleibt für {count} ungesendete Interviews erhalten.",
    },
    es: {
      one: "Ya no lo tiene asignado, pero se conserva por {count} entrevista sin enviar.",
      other: "Ya no lo tiene asignado, pero se conserva por {count} entrevistas sin enviar.",
    },
    fr: {
      one: "Il ne vous est plus attribué, mais reste pour {count} entretien non envoyé.",
      other: "Il ne vous est plus attribué, mais reste pour {count} entretiens non envoyés.",
    },
    ar: {
      one: "لم يعد مسندًا إليك، ويبقى حتى إرسال مقابلة واحدة.",
      two: "لم يعد مسندًا إليك، ويبقى حتى إرسال مقابلتين.",
      few: "لم يعد مسندًا إليك، ويبقى حتى إرسال {count} مقابلات.",
      many: "لم يعد مسندًا إليك، ويبقى حتى إرسال {count} مقابلة.",
      other: "لم يعد مسندًا إليك، ويبقى حتى إرسال {count} مقابلة.",
    },
  },
  closed: {
    en: "The host has closed it to new interviews.",
    de: "Die Projektleitung hat es für neue Interviews geschlossen.",
    es: "El responsable lo ha cerrado a nuevas entrevistas.",
    fr: "Le responsable l’a fermé aux nouveaux entretiens.",
    ar: "أغلقه المسؤول أمام المقابلات الجديدة.",
  },
  fontMissing: {
    en: "Its font did not arrive, so it uses the system font.",
    de: "Die Schrift ist nicht angekommen, daher wird die Systemschrift verwendet.",
    es: "Su fuente no llegó, así que usa la del sistema.",
    fr: "Sa police n’est pas arrivée ; celle du système la remplace.",
    ar: "لم يصل خطه، لذا يُستخدم خط النظام.",
  },
});

/** "2 new, 1 closed". Empty when nothing changed. */
export function describeChanges(projects: readonly ProjectUpdate[]): string {
  return formatList(
    Object.entries(changeCounts).flatMap(([change, describe]) => {
      const count = projects.filter(({ outcome }) => outcome?.change === change).length;
      return count > 0 ? [describe({ count })] : [];
    }),
  );
}

/** What there is to say about one project, beyond its label and version. */
export function describeOutcome(outcome: ProjectOutcome): string {
  const { change, version, closed, problem, fontMissing, unsentCount } = outcome;
  if (change === "withdrawn") {
    return unsentCount > 0
      ? outcomeWording.withdrawnWithUnsent({ count: unsentCount })
      : outcomeWording.withdrawn;
  }
  return [
    problem && describeProjectProblem(problem),
    problem && version !== null && !closed && projectWording.stillRuns({ version }),
    closed && outcomeWording.closed,
    fontMissing && outcomeWording.fontMissing,
  ]
    .filter(Boolean)
    .join("\n");
}
