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
  auditNotice: {
    en: "May be recorded",
    de: "Aufnahme möglich",
    es: "Puede grabarse",
    fr: "Peut être enregistré",
    ar: "قد يجري التسجيل",
  },
  auditWithdrawTitle: {
    en: "Withdraw the consent to recording?",
    de: "Einwilligung in die Aufnahme widerrufen?",
    es: "¿Retirar el consentimiento para grabar?",
    fr: "Retirer le consentement à l’enregistrement ?",
    ar: "هل تريد سحب الموافقة على التسجيل؟",
  },
  auditWithdrawMessage: {
    en: "This interview may be recorded for quality checks. If you withdraw, any such recording stops and is deleted, and the project host is told. The answers stay.",
    de: "Dieses Interview wird zur Qualitätskontrolle möglicherweise aufgenommen. Bei einem Widerruf wird eine solche Aufnahme beendet und gelöscht, und die Projektleitung erfährt davon. Die Antworten bleiben erhalten.",
    es: "Esta entrevista puede grabarse para controlar la calidad. Si retira el consentimiento, esa grabación se detiene y se elimina, y se informa al responsable del proyecto. Las respuestas se conservan.",
    fr: "Cet entretien peut être enregistré pour un contrôle de qualité. En cas de retrait, cet enregistrement est arrêté et supprimé, et le responsable du projet en est informé. Les réponses sont conservées.",
    ar: "قد تُسجَّل هذه المقابلة لمراقبة الجودة. عند سحب الموافقة يتوقف أي تسجيل من هذا النوع ويُحذف، ويُبلَّغ مسؤول المشروع. تبقى الإجابات.",
  },
  auditWithdraw: {
    en: "Withdraw",
    de: "Widerrufen",
    es: "Retirar",
    fr: "Retirer",
    ar: "سحب الموافقة",
  },
  auditKeepConsent: {
    en: "Keep consent",
    de: "Beibehalten",
    es: "Mantener",
    fr: "Maintenir",
    ar: "إبقاء الموافقة",
  },
} satisfies Catalogue;
