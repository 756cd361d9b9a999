import type { SignInProblem } from "@/lib/services/sign-in-problem";

import { defineWording } from "./define-wording";

const wording = defineWording({
  refused: {
    en: "Login data not accepted",
    de: "Zugangsdaten nicht akzeptiert",
    es: "Datos de acceso no aceptados",
    fr: "Identifiants refusés",
    ar: "بيانات الدخول غير مقبولة",
  },
  connection: {
    en: "Connection needed for first sign-in",
    de: "Die erste Anmeldung braucht eine Verbindung",
    es: "Se necesita conexión para el primer inicio de sesión",
    fr: "Un réseau est nécessaire pour la première connexion",
    ar: "يلزم اتصال لتسجيل الدخول أول مرة",
  },
  connectionAgain: {
    en: "Connection needed to sign in again",
    de: "Die erneute Anmeldung braucht eine Verbindung",
    es: "Se necesita conexión para volver a iniciar sesión",
    fr: "Un réseau est nécessaire pour se reconnecter",
    ar: "يلزم اتصال لتسجيل الدخول مجددًا",
  },
  throttled: {
    en: {
      one: "Too many attempts. Try again in {count} second.",
      other: "Too many attempts. Try again in {count} seconds.",
    },
    de: {
      one: "Zu viele Versuche. Versuchen Sie es in {count} Sekunde erneut.",
      other: "Zu viele Versuche. Versuchen Sie es in {count} Sekunden erneut.",
    },
    es: {
      one: "Demasiados intentos. Vuelva a intentarlo en {count} segundo.",
      other: "Demasiados intentos. Vuelva a intentarlo en {count} segundos.",
    },
    fr: {
      one: "Trop de tentatives. Réessayez dans {count} seconde.",
      other: "Trop de tentatives. Réessayez dans {count} secondes.",
    },
    ar: {
      one: "محاولات كثيرة. حاول مجددًا بعد ثانية واحدة.",
      two: "محاولات كثيرة. حاول مجددًا بعد ثانيتين.",
      few: "محاولات كثيرة. حاول مجددًا بعد {count} ثوانٍ.",
      many: "محاولات كثيرة. حاول مجددًا بعد {count} ثانية.",
      other: "محاولات كثيرة. حاول مجددًا بعد {count} ثانية.",
    },
  },
  server: {
    en: "The server is busy or has a fault, and could not check your login data. Try again in a moment.",
    de: "Der Server ist überlastet oder gestört und konnte Ihre Zugangsdaten nicht prüfen. Versuchen Sie es gleich noch einmal.",
    es: "El servidor está ocupado o tiene un fallo y no pudo comprobar sus datos. Vuelva a intentarlo en un momento.",
    fr: "Le serveur est surchargé ou en panne et n’a pas pu vérifier vos identifiants. Réessayez dans un instant.",
    ar: "الخادم مشغول أو فيه عطل ولم يتمكن من التحقق من بياناتك. حاول مجددًا بعد قليل.",
  },
  "not-deployed": {
    en: "The server is not set up for this app. Please tell your project host.",
    de: "Der Server ist für diese App nicht eingerichtet. Bitte informieren Sie die Projektleitung.",
    es: "El servidor no está preparado para esta aplicación. Avise al responsable del proyecto.",
    fr: "Le serveur n’est pas configuré pour cette application. Veuillez prévenir le responsable du projet.",
    ar: "الخادم غير مهيأ لهذا التطبيق. يرجى إبلاغ مسؤول المشروع.",
  },
  disabled: {
    en: "This account is disabled. Ask your project host to enable it.",
    de: "Dieses Konto ist gesperrt. Bitten Sie die Projektleitung, es freizugeben.",
    es: "Esta cuenta está desactivada. Pida al responsable del proyecto que la active.",
    fr: "Ce compte est désactivé. Demandez au responsable du projet de l’activer.",
    ar: "هذا الحساب معطّل. اطلب من مسؤول المشروع تفعيله.",
  },
  device: {
    en: "This device could not save the sign-in. Free some space and try again.",
    de: "Dieses Gerät konnte die Anmeldung nicht speichern. Geben Sie Speicher frei und versuchen Sie es erneut.",
    es: "Este dispositivo no pudo guardar la sesión. Libere espacio y vuelva a intentarlo.",
    fr: "Cet appareil n’a pas pu enregistrer la session. Libérez de l’espace et réessayez.",
    ar: "تعذّر حفظ تسجيل الدخول على هذا الجهاز. وفّر بعض المساحة وحاول مجددًا.",
  },
});

const hints = defineWording({
  spaces: {
    en: "The password begins or ends with a space. Remove it and try again.",
    de: "Das Passwort beginnt oder endet mit einem Leerzeichen. Entfernen Sie es und versuchen Sie es erneut.",
    es: "La contraseña empieza o termina con un espacio. Quítelo y vuelva a intentarlo.",
    fr: "Le mot de passe commence ou finit par un espace. Retirez-le et réessayez.",
    ar: "تبدأ كلمة المرور بمسافة أو تنتهي بها. احذفها وحاول مجددًا.",
  },
  outdated: {
    en: "Your project host may have set a new password. Ask them for it.",
    de: "Die Projektleitung hat vielleicht ein neues Passwort vergeben. Fragen Sie danach.",
    es: "Puede que el responsable del proyecto haya puesto una contraseña nueva. Pídasela.",
    fr: "Le responsable du projet a peut-être défini un nouveau mot de passe. Demandez-le-lui.",
    ar: "ربما عيّن مسؤول المشروع كلمة مرور جديدة. اطلبها منه.",
  },
  offline: {
    en: "With no connection, only the password that you last used on this device works.",
    de: "Ohne Verbindung gilt nur das Passwort, das Sie zuletzt auf diesem Gerät verwendet haben.",
    es: "Sin conexión solo sirve la última contraseña que usó en este dispositivo.",
    fr: "Sans réseau, seul le dernier mot de passe utilisé sur cet appareil fonctionne.",
    ar: "دون اتصال، لا تعمل إلا آخر كلمة مرور استخدمتها على هذا الجهاز.",
  },
});

/** `again` is for an account that is signed in and has to renew its sign-in. */
export function describeSignInProblem(problem: SignInProblem, { again = false } = {}): string {
  if (problem.kind === "throttled") return wording.throttled({ count: problem.retryAfterSec });
  if (problem.kind === "refused" && problem.hint)
    return `${wording.refused}\n${hints[problem.hint]}`;
  return problem.kind === "connection" && again ? wording.connectionAgain : wording[problem.kind];
}
