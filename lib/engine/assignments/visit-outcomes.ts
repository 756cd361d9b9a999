import type { AssignmentSettings, VisitOutcome } from "../schema/assignments.schema";

export const REFUSED = "refused";
export const NOT_ELIGIBLE = "not_eligible";

const USUAL_OUTCOMES: readonly VisitOutcome[] = [
  {
    code: "nobody_there",
    label: {
      en: "Nobody there or closed",
      de: "Niemand da oder geschlossen",
      es: "No hay nadie o está cerrado",
      fr: "Personne sur place ou fermé",
      ar: "لا يوجد أحد أو المكان مغلق",
    },
  },
  {
    code: REFUSED,
    label: { en: "Refused", de: "Verweigert", es: "Negativa", fr: "Refus", ar: "رفض المشاركة" },
    final: true,
  },
  {
    code: "not_found",
    label: {
      en: "Not found",
      de: "Nicht gefunden",
      es: "No encontrado",
      fr: "Introuvable",
      ar: "تعذّر العثور عليه",
    },
    final: true,
  },
  {
    code: NOT_ELIGIBLE,
    label: {
      en: "Not eligible",
      de: "Nicht in der Zielgruppe",
      es: "No cumple los requisitos",
      fr: "Hors cible",
      ar: "غير مؤهل",
    },
    final: true,
  },
  {
    code: "appointment",
    label: { en: "Appointment", de: "Termin", es: "Cita", fr: "Rendez-vous", ar: "موعد" },
    appointment: true,
  },
];

/** How a visit with no interview can end in this project. */
export const visitOutcomes = (settings: Pick<AssignmentSettings, "outcomes"> | undefined) =>
  settings?.outcomes ?? USUAL_OUTCOMES;
