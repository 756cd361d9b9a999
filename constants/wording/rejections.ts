import { defineWording } from "./define-wording";

export const rejectionWording = defineWording({
  rejected: { en: "Rejected", de: "Abgelehnt", es: "Rechazada", fr: "Rejeté", ar: "مرفوضة" },
  count: {
    en: "{count} rejected",
    de: "{count} abgelehnt",
    es: { one: "{count} rechazada", other: "{count} rechazadas" },
    fr: { one: "{count} rejeté", other: "{count} rejetés" },
    ar: "المرفوضة: {count}",
  },
  title: {
    en: "Rejected by the project host",
    de: "Von der Projektleitung abgelehnt",
    es: "Rechazo del responsable del proyecto",
    fr: "Rejet par le responsable du projet",
    ar: "رفضها مسؤول المشروع",
  },
  notCounted: {
    en: "Not counted in the quotas",
    de: "Zählt nicht für die Quoten",
    es: "No cuenta para las cuotas",
    fr: "Ne compte pas dans les quotas",
    ar: "لا تُحتسب في الحصص",
  },
  showMore: {
    en: "Show {count} more",
    de: "{count} weitere anzeigen",
    es: "Mostrar {count} más",
    fr: "En afficher {count} de plus",
    ar: "عرض المزيد ({count})",
  },
});
