import { defineWording } from "./define-wording";

export const languageWording = defineWording({
  title: { en: "Language", de: "Sprache", es: "Idioma", fr: "Langue", ar: "اللغة" },
  current: {
    en: "Language: {name}",
    de: "Sprache: {name}",
    es: "Idioma: {name}",
    fr: "Langue : {name}",
    ar: "اللغة: {name}",
  },
  followDevice: {
    en: "Same as this device",
    de: "Wie dieses Gerät",
    es: "El del dispositivo",
    fr: "Celle de l’appareil",
    ar: "لغة الجهاز",
  },
  hint: {
    en: "Each questionnaire has its own languages.",
    de: "Jeder Fragebogen hat seine eigenen Sprachen.",
    es: "Cada cuestionario tiene sus propios idiomas.",
    fr: "Chaque questionnaire a ses propres langues.",
    ar: "لكل استبيان لغاته الخاصة.",
  },
});
