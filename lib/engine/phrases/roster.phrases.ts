import type { Catalogue } from "../text/catalogue.types";

/** The names of numbered rounds, and a roster's page of cards. */
export const rosterPhrases = {
  roundNumbered: {
    en: "Round {number} of {total}",
    de: "Runde {number} von {total}",
    es: "Ronda {number} de {total}",
    fr: "Tour {number} sur {total}",
    ar: "الجولة {number} من {total}",
  },
  roundNamed: {
    en: "{label} of {total}",
    de: "{label} von {total}",
    es: "{label} de {total}",
    fr: "{label} sur {total}",
    ar: "{label} من {total}",
  },
  rosterEntry: { en: "Entry", de: "Eintrag", es: "Registro", fr: "Fiche", ar: "سجل" },
  rosterAdd: {
    en: "Add an entry",
    de: "Eintrag hinzufügen",
    es: "Añadir un registro",
    fr: "Ajouter une fiche",
    ar: "إضافة سجل",
  },
  rosterEmpty: {
    en: "The list is still empty",
    de: "Die Liste ist noch leer",
    es: "La lista aún está vacía",
    fr: "La liste est encore vide",
    ar: "القائمة ما زالت فارغة",
  },
  rosterNotDone: {
    en: "Not finished",
    de: "Nicht fertig",
    es: "Sin terminar",
    fr: "À terminer",
    ar: "غير مكتمل",
  },
  rosterFull: {
    en: "The list is full: it takes at most {count}",
    de: "Die Liste ist voll: Sie fasst höchstens {count}",
    es: "La lista está llena: admite {count} como máximo",
    fr: "La liste est pleine : {count} au maximum",
    ar: "القائمة ممتلئة: الحد الأقصى {count}",
  },
  rosterTooFew: {
    en: { one: "Add at least one entry", other: "The list needs at least {count} entries" },
    de: {
      one: "Fügen Sie mindestens einen Eintrag hinzu",
      other: "Die Liste braucht mindestens {count} Einträge",
    },
    es: {
      one: "Añada al menos un registro",
      other: "La lista necesita al menos {count} registros",
    },
    fr: {
      one: "Ajoutez au moins {count} fiche",
      other: "La liste doit compter au moins {count} fiches",
    },
    ar: "أضف المزيد: الحد الأدنى لعدد السجلات {count}",
  },
  rosterUnfinished: {
    en: "Finish or remove the entries that are not finished",
    de: "Vervollständigen oder entfernen Sie die unfertigen Einträge",
    es: "Termine o elimine los registros sin terminar",
    fr: "Terminez ou supprimez les fiches inachevées",
    ar: "أكمل السجلات غير المكتملة أو احذفها",
  },
  rosterRemove: { en: "Remove", de: "Entfernen", es: "Eliminar", fr: "Supprimer", ar: "حذف" },
  rosterRemoveNamed: {
    en: "Remove {name}",
    de: "{name} entfernen",
    es: "Eliminar «{name}»",
    fr: "Supprimer {name}",
    ar: "حذف {name}",
  },
  rosterRemoveQuestion: {
    en: "Remove {name}?",
    de: "{name} entfernen?",
    es: "¿Eliminar «{name}»?",
    fr: "Supprimer {name} ?",
    ar: "حذف {name}؟",
  },
  rosterRemoveWarning: {
    en: "All answers, photos and recordings of this entry are deleted. This cannot be undone.",
    de: "Alle Antworten, Fotos und Aufnahmen dieses Eintrags werden gelöscht. Das lässt sich nicht rückgängig machen.",
    es: "Se borrarán todas las respuestas, fotos y grabaciones de este registro. No se puede deshacer.",
    fr: "Les réponses, photos et enregistrements de cette fiche seront effacés. Cette action est définitive.",
    ar: "ستُحذف كل إجابات هذا السجل وصوره وتسجيلاته. لا يمكن التراجع عن ذلك.",
  },
} satisfies Catalogue;
