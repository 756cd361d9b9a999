import { defineWording } from "./define-wording";

export const evidenceWording = defineWording({
  location: { en: "Location", de: "Standort", es: "Ubicación", fr: "Position", ar: "الموقع" },
  locationUse: {
    en: "Stored where each interview begins and ends. It is read only while an interview is on the screen.",
    de: "Wird zu Beginn und am Ende jedes Interviews gespeichert und nur gelesen, solange ein Interview angezeigt wird.",
    es: "Se guarda al empezar y al terminar cada entrevista. Solo se lee mientras hay una entrevista en pantalla.",
    fr: "Enregistrée au début et à la fin de chaque entretien. Elle n’est lue que lorsqu’un entretien est à l’écran.",
    ar: "يُحفظ عند بداية كل مقابلة ونهايتها، ولا يُقرأ إلا والمقابلة على الشاشة.",
  },
  audit: {
    en: "Audit recording",
    de: "Kontrollaufnahme",
    es: "Grabación de control",
    fr: "Enregistrement de contrôle",
    ar: "تسجيل المراقبة",
  },
  auditUse: {
    en: "An interview may be recorded once its respondent agrees.",
    de: "Ein Interview kann aufgenommen werden, sobald die befragte Person einwilligt.",
    es: "Una entrevista puede grabarse si la persona entrevistada lo acepta.",
    fr: "Un entretien peut être enregistré dès que la personne interrogée y consent.",
    ar: "قد تُسجَّل المقابلة بعد موافقة المستجيب.",
  },
  locationNeededTitle: {
    en: "Permission needed",
    de: "Berechtigung erforderlich",
    es: "Se necesita permiso",
    fr: "Autorisation requise",
    ar: "الإذن مطلوب",
  },
  locationNeeded: {
    en: "This project stores where each interview takes place. Allow the location in the device's settings, then start the interview again.",
    de: "Dieses Projekt speichert den Ort jedes Interviews. Erlauben Sie den Standort in den Einstellungen des Geräts und starten Sie das Interview dann erneut.",
    es: "Este proyecto guarda dónde se hace cada entrevista. Permita la ubicación en los ajustes del dispositivo y vuelva a empezar la entrevista.",
    fr: "Ce projet enregistre le lieu de chaque entretien. Autorisez la localisation dans les réglages de l’appareil, puis relancez l’entretien.",
    ar: "يحفظ هذا المشروع مكان كل مقابلة. اسمح باستخدام الموقع من إعدادات الجهاز، ثم ابدأ المقابلة من جديد.",
  },
  openSettings: {
    en: "Open settings",
    de: "Einstellungen öffnen",
    es: "Abrir ajustes",
    fr: "Ouvrir les réglages",
    ar: "فتح الإعدادات",
  },
});
