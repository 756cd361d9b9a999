import { defineWording } from "./define-wording";

export const quotaWording = defineWording({
  team: {
    en: "Team progress",
    de: "Stand des Teams",
    es: "Avance del equipo",
    fr: "Avancement de l’équipe",
    ar: "تقدّم الفريق",
  },
  own: { en: "Your target", de: "Ihr Ziel", es: "Su objetivo", fr: "Votre objectif", ar: "هدفك" },
  complete: {
    en: { one: "complete interview", other: "complete interviews" },
    de: { one: "vollständiges Interview", other: "vollständige Interviews" },
    es: { one: "entrevista completa", other: "entrevistas completas" },
    fr: { one: "entretien complet", other: "entretiens complets" },
    ar: "من المقابلات المكتملة",
  },
  outOf: {
    en: { one: "of {count} interview", other: "of {count} interviews" },
    de: { one: "von {count} Interview", other: "von {count} Interviews" },
    es: { one: "de {count} entrevista", other: "de {count} entrevistas" },
    fr: { one: "sur {count} entretien", other: "sur {count} entretiens" },
    ar: {
      one: "من مقابلة واحدة",
      two: "من مقابلتين",
      few: "من {count} مقابلات",
      many: "من {count} مقابلة",
      other: "من {count} مقابلة",
    },
  },
  reached: {
    en: "Target reached",
    de: "Ziel erreicht",
    es: "Objetivo alcanzado",
    fr: "Objectif atteint",
    ar: "تحقق الهدف",
  },
  cells: { en: "Quotas", de: "Quoten", es: "Cuotas", fr: "Quotas", ar: "الحصص" },
  full: { en: "Full", de: "Erfüllt", es: "Cubierta", fr: "Atteint", ar: "مكتملة" },
  ownInCell: {
    en: "Yours: {figure}",
    de: "Ihre: {figure}",
    es: "Suyas: {figure}",
    fr: "Les vôtres : {figure}",
    ar: "مقابلاتك: {figure}",
  },
  asOf: {
    en: "Team figures synced {ago}",
    de: "Teamzahlen {ago} abgeglichen",
    es: "Cifras del equipo sincronizadas {ago}",
    fr: "Chiffres de l’équipe reçus {ago}",
    ar: "مزامنة أرقام الفريق {ago}",
  },
  noFigures: {
    en: "No team figures yet",
    de: "Noch keine Teamzahlen",
    es: "Aún no hay cifras del equipo",
    fr: "Pas encore de chiffres d’équipe",
    ar: "لا توجد أرقام للفريق بعد",
  },
  newer: {
    en: ", plus {count} from this device",
    de: ", plus {count} von diesem Gerät",
    es: ", más {count} de este dispositivo",
    fr: ", plus {count} de cet appareil",
    ar: "، إضافة إلى {count} من هذا الجهاز",
  },
  overshoot: {
    en: "Colleagues may have filled a quota since then. Update projects for fresh figures.",
    de: "Andere können seitdem eine Quote erfüllt haben. Aktualisieren Sie die Projekte für neue Zahlen.",
    es: "Otras personas pueden haber cubierto una cuota desde entonces. Actualice los proyectos para ver cifras nuevas.",
    fr: "Des collègues ont pu atteindre un quota depuis. Actualisez les projets pour des chiffres récents.",
    ar: "ربما أكمل زملاؤك إحدى الحصص منذ ذلك الحين. حدّث المشاريع للحصول على أحدث الأرقام.",
  },
});

export const describeFiguresAge = (ago: string | null) =>
  ago ? quotaWording.asOf({ ago }) : quotaWording.noFigures;
