import type { Catalogue } from "../text/catalogue.types";

export const timePhrases = {
  chooseTime: {
    en: "Choose a time",
    de: "Uhrzeit wählen",
    es: "Elegir una hora",
    fr: "Choisir une heure",
    ar: "اختر الوقت",
  },
  clearTime: {
    en: "Clear the time",
    de: "Uhrzeit löschen",
    es: "Borrar la hora",
    fr: "Effacer l’heure",
    ar: "مسح الوقت",
  },
  timeNow: { en: "Now", de: "Jetzt", es: "Ahora", fr: "Maintenant", ar: "الآن" },
  timeConfirm: {
    en: "Choose {time}",
    de: "{time} wählen",
    es: "Elegir {time}",
    fr: "Choisir {time}",
    ar: "اختيار {time}",
  },
  notATime: {
    en: "“{typed}” is not a time of day",
    de: "„{typed}“ ist keine Uhrzeit",
    es: "«{typed}» no es una hora",
    fr: "« {typed} » n’est pas une heure",
    ar: "«{typed}» ليس وقتًا صحيحًا",
  },
  timeTooEarly: {
    en: "Choose {min} or later",
    de: "Wählen Sie {min} oder später",
    es: "Elija {min} o más tarde",
    fr: "Choisissez {min} ou plus tard",
    ar: "اختر {min} أو بعده",
  },
  timeTooLate: {
    en: "Choose {max} or earlier",
    de: "Wählen Sie {max} oder früher",
    es: "Elija {max} o más temprano",
    fr: "Choisissez {max} ou plus tôt",
    ar: "اختر {max} أو قبله",
  },
} satisfies Catalogue;
