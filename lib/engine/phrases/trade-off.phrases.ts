import type { Catalogue } from "../text/catalogue.types";

/** `best_worst` and `conjoint`. */
export const tradeOffPhrases = {
  setOf: {
    en: "Set {number} of {total}",
    de: "Auswahl {number} von {total}",
    es: "Grupo {number} de {total}",
    fr: "Série {number} sur {total}",
    ar: "المجموعة {number} من {total}",
  },
  setsLeft: {
    en: { one: "1 set left", other: "{count} sets left" },
    de: { one: "Noch 1 Auswahl", other: "Noch {count} Auswahlen" },
    es: { one: "Queda {count} grupo", other: "Quedan {count} grupos" },
    fr: { one: "Encore {count} série", other: "Encore {count} séries" },
    ar: "المجموعات المتبقية: {count}",
  },
  setsDone: {
    en: "That was the last set",
    de: "Das war die letzte Auswahl",
    es: "Ese era el último grupo",
    fr: "C’était la dernière série",
    ar: "كانت هذه آخر مجموعة",
  },
  previousSet: {
    en: "Previous set",
    de: "Vorige Auswahl",
    es: "Grupo anterior",
    fr: "Série précédente",
    ar: "المجموعة السابقة",
  },
  followingSet: {
    en: "Following set",
    de: "Nächste Auswahl",
    es: "Grupo posterior",
    fr: "Série suivante",
    ar: "المجموعة التالية",
  },
  most: { en: "Most", de: "Am meisten", es: "Más", fr: "Le plus", ar: "الأكثر" },
  least: { en: "Least", de: "Am wenigsten", es: "Menos", fr: "Le moins", ar: "الأقل" },
  noCard: {
    en: "None of these",
    de: "Nichts davon",
    es: "Ninguna de estas",
    fr: "Aucune de ces offres",
    ar: "لا شيء مما سبق",
  },
  cardName: {
    en: "Card {number}",
    de: "Karte {number}",
    es: "Tarjeta {number}",
    fr: "Carte {number}",
    ar: "البطاقة {number}",
  },
} satisfies Catalogue;
