import type { Catalogue } from "../text/catalogue.types";

/** Permissions and storage for photos and recordings. */
export const capturePhrases = {
  permissionNeeded: {
    en: "Permission needed",
    de: "Berechtigung erforderlich",
    es: "Se necesita permiso",
    fr: "Autorisation requise",
    ar: "الإذن مطلوب",
  },
  permissionCamera: {
    en: "Allow the camera in the device's settings, then come back here.",
    de: "Erlauben Sie die Kamera in den Einstellungen des Geräts und kehren Sie dann hierher zurück.",
    es: "Permita la cámara en los ajustes del dispositivo y vuelva aquí.",
    fr: "Autorisez l’appareil photo dans les réglages de l’appareil, puis revenez ici.",
    ar: "اسمح باستخدام الكاميرا من إعدادات الجهاز، ثم عُد إلى هنا.",
  },
  permissionMicrophone: {
    en: "Allow the microphone in the device's settings, then come back here.",
    de: "Erlauben Sie das Mikrofon in den Einstellungen des Geräts und kehren Sie dann hierher zurück.",
    es: "Permita el micrófono en los ajustes del dispositivo y vuelva aquí.",
    fr: "Autorisez le micro dans les réglages de l’appareil, puis revenez ici.",
    ar: "اسمح باستخدام الميكروفون من إعدادات الجهاز، ثم عُد إلى هنا.",
  },
  permissionSettings: {
    en: "Open settings",
    de: "Einstellungen öffnen",
    es: "Abrir ajustes",
    fr: "Ouvrir les réglages",
    ar: "فتح الإعدادات",
  },
  captureNoRoom: {
    en: "The device is nearly full. Free some space, then try again.",
    de: "Der Speicher ist fast voll. Schaffen Sie Platz und versuchen Sie es erneut.",
    es: "El dispositivo está casi lleno. Libere espacio y vuelva a intentarlo.",
    fr: "L’appareil est presque plein. Libérez de l’espace, puis réessayez.",
    ar: "مساحة الجهاز شبه ممتلئة. حرّر بعض المساحة ثم حاول مجددًا.",
  },
  captureKeep: { en: "Keep", de: "Behalten", es: "Conservar", fr: "Garder", ar: "الاحتفاظ" },
  captureUnreadable: {
    en: "This file cannot be opened on this device.",
    de: "Diese Datei lässt sich auf diesem Gerät nicht öffnen.",
    es: "Este archivo no se puede abrir en este dispositivo.",
    fr: "Ce fichier ne peut pas être ouvert sur cet appareil.",
    ar: "لا يمكن فتح هذا الملف على هذا الجهاز.",
  },
} satisfies Catalogue;
