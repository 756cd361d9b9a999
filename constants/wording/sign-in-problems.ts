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
    en: "The server has a fault and could not check your login data. Try again in a moment.",
    de: "Der Server hat eine Störung und konnte Ihre Zugangsdaten nicht prüfen. Versuchen Sie es gleich noch einmal.",
    es: "El servidor tiene un fallo y no pudo comprobar sus datos. Vuelva a intentarlo en un momento.",
    fr: "Le serveur est en panne et n’a pas pu vérifier vos identifiants. Réessayez dans un instant.",
    ar: "في الخادم عطل ولم يتمكن من التحقق من بياناتك. حاول مجددًا بعد قليل.",
  },
  device: {
    en: "This device could not save the sign-in. Free some space and try again.",
    de: "Dieses Gerät konnte die Anmeldung nicht speichern. Geben Sie Speicher frei und versuchen Sie es erneut.",
    es: "Este dispositivo no pudo guardar la sesión. Libere espacio y vuelva a intentarlo.",
    fr: "Cet appareil n’a pas pu enregistrer la session. Libérez de l’espace et réessayez.",
    ar: "تعذّر حفظ تسجيل الدخول على هذا الجهاز. وفّر بعض المساحة وحاول مجددًا.",
  },
});

/** `again` is for an account that is signed in and has to renew its sign-in. */
export function describeSignInProblem(problem: SignInProblem, { again = false } = {}): string {
  if (problem.kind === "throttled") return wording.throttled({ count: problem.retryAfterSec });
  return problem.kind === "connection" && again ? wording.connectionAgain : wording[problem.kind];
}
