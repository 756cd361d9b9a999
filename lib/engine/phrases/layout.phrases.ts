import type { Catalogue } from "../text/catalogue.types";

export const layoutPhrases = {
  moreBelow: {
    en: "More below",
    de: "Unten geht es weiter",
    es: "Hay más abajo",
    fr: "La suite plus bas",
    ar: "المزيد في الأسفل",
  },
  spotInWords: {
    en: "{x}% from the left, {y}% from the top",
    de: "{x} % von links, {y} % von oben",
    es: "{x} % desde la izquierda, {y} % desde arriba",
    fr: "{x} % depuis la gauche, {y} % depuis le haut",
    ar: "{x}٪ من اليسار، {y}٪ من الأعلى",
  },
  spotOnAxis: {
    en: "{share}% of the way from {low} to {high}",
    de: "{share} % des Wegs von {low} zu {high}",
    es: "{share} % del camino de {low} a {high}",
    fr: "{share} % du chemin de {low} à {high}",
    ar: "{share}٪ من المسافة من {low} إلى {high}",
  },
  valueAndRank: {
    en: "{value}, place {rank} of {count}",
    de: "{value}, Platz {rank} von {count}",
    es: "{value}, puesto {rank} de {count}",
    fr: "{value}, rang {rank} sur {count}",
    ar: "{value}، المرتبة {rank} من {count}",
  },
} satisfies Catalogue;
