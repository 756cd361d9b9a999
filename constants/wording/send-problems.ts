import { defineWording } from "./define-wording";

/** By the cause of a failed send. `advice` is also shown without its title. */
export const SEND_PROBLEMS = defineWording({
  offline: {
    title: {
      en: "No connection",
      de: "Keine Verbindung",
      es: "Sin conexión",
      fr: "Pas de connexion",
      ar: "لا يوجد اتصال",
    },
    advice: {
      en: "The server could not be reached. Check the Wi-Fi or mobile data, then tap Retry.",
      de: "Der Server war nicht erreichbar. Prüfen Sie WLAN oder mobile Daten und tippen Sie auf „Wiederholen“.",
      es: "No se pudo contactar con el servidor. Revise el wifi o los datos móviles y toque Reintentar.",
      fr: "Le serveur est injoignable. Vérifiez le Wi-Fi ou les données mobiles, puis touchez Réessayer.",
      ar: "تعذّر الوصول إلى الخادم. تحقق من الشبكة اللاسلكية أو بيانات الجوال، ثم اضغط «إعادة المحاولة».",
    },
  },
  timeout: {
    title: {
      en: "No reply",
      de: "Keine Antwort",
      es: "Sin respuesta",
      fr: "Pas de réponse",
      ar: "لا يوجد رد",
    },
    advice: {
      en: "The server did not reply within 30 seconds. Find a better signal, then tap Retry.",
      de: "Der Server hat 30 Sekunden nicht geantwortet. Suchen Sie besseren Empfang und tippen Sie auf „Wiederholen“.",
      es: "El servidor no respondió en 30 segundos. Busque mejor cobertura y toque Reintentar.",
      fr: "Le serveur n’a pas répondu en 30 secondes. Trouvez un meilleur réseau, puis touchez Réessayer.",
      ar: "لم يرد الخادم خلال 30 ثانية. ابحث عن إشارة أقوى، ثم اضغط «إعادة المحاولة».",
    },
  },
  "web-page": {
    title: {
      en: "Wi-Fi login needed",
      de: "WLAN-Anmeldung nötig",
      es: "El wifi pide identificarse",
      fr: "Connexion au Wi-Fi requise",
      ar: "يلزم تسجيل الدخول إلى الشبكة",
    },
    advice: {
      en: "This Wi-Fi answered with a login page. Log in to it in a browser, then tap Retry.",
      de: "Dieses WLAN zeigt eine Anmeldeseite. Melden Sie sich dort im Browser an und tippen Sie auf „Wiederholen“.",
      es: "Este wifi respondió con una página de acceso. Identifíquese en un navegador y toque Reintentar.",
      fr: "Ce Wi-Fi a répondu par une page de connexion. Identifiez-vous dans un navigateur, puis touchez Réessayer.",
      ar: "ردّت هذه الشبكة بصفحة دخول. سجّل الدخول إليها في المتصفح، ثم اضغط «إعادة المحاولة».",
    },
  },
  server: {
    title: {
      en: "Server problem",
      de: "Serverstörung",
      es: "Fallo del servidor",
      fr: "Problème de serveur",
      ar: "مشكلة في الخادم",
    },
    advice: {
      en: "The server had a problem of its own. Tap Retry in a few minutes.",
      de: "Der Server hatte eine Störung. Tippen Sie in einigen Minuten auf „Wiederholen“.",
      es: "El servidor tuvo un problema. Toque Reintentar en unos minutos.",
      fr: "Le serveur a eu un problème. Touchez Réessayer dans quelques minutes.",
      ar: "حدثت مشكلة في الخادم. اضغط «إعادة المحاولة» بعد بضع دقائق.",
    },
  },
  lapsed: {
    title: {
      en: "Sign-in expired",
      de: "Anmeldung abgelaufen",
      es: "Sesión caducada",
      fr: "Session expirée",
      ar: "انتهت صلاحية الدخول",
    },
    advice: {
      en: "Your sign-in has expired. Enter your password again, then tap Retry.",
      de: "Ihre Anmeldung ist abgelaufen. Geben Sie Ihr Passwort erneut ein und tippen Sie auf „Wiederholen“.",
      es: "Su sesión ha caducado. Escriba de nuevo su contraseña y toque Reintentar.",
      fr: "Votre session a expiré. Saisissez à nouveau votre mot de passe, puis touchez Réessayer.",
      ar: "انتهت صلاحية تسجيل دخولك. أدخل كلمة المرور مجددًا، ثم اضغط «إعادة المحاولة».",
    },
  },
  "account-disabled": {
    title: {
      en: "Account disabled",
      de: "Konto gesperrt",
      es: "Cuenta desactivada",
      fr: "Compte désactivé",
      ar: "الحساب معطّل",
    },
    advice: {
      en: "Your account is disabled. Ask the project host to enable it, then tap Retry.",
      de: "Ihr Konto ist gesperrt. Bitten Sie die Projektleitung, es freizugeben, und tippen Sie auf „Wiederholen“.",
      es: "Su cuenta está desactivada. Pida al responsable del proyecto que la active y toque Reintentar.",
      fr: "Votre compte est désactivé. Demandez au responsable du projet de l’activer, puis touchez Réessayer.",
      ar: "حسابك معطّل. اطلب من مسؤول المشروع تفعيله، ثم اضغط «إعادة المحاولة».",
    },
  },
  "answers-refused": {
    title: {
      en: "Answers refused",
      de: "Antworten abgelehnt",
      es: "Respuestas rechazadas",
      fr: "Réponses refusées",
      ar: "رُفضت الإجابات",
    },
    advice: {
      en: "The server refused the answers. Ask the project host whether the project is still yours, then tap Retry.",
      de: "Der Server hat die Antworten abgelehnt. Fragen Sie die Projektleitung, ob Ihnen das Projekt noch zugeteilt ist, und tippen Sie auf „Wiederholen“.",
      es: "El servidor rechazó las respuestas. Pregunte al responsable si aún tiene asignado el proyecto y toque Reintentar.",
      fr: "Le serveur a refusé les réponses. Demandez au responsable si le projet vous est toujours attribué, puis touchez Réessayer.",
      ar: "رفض الخادم الإجابات. اسأل المسؤول إن كان المشروع ما زال مسندًا إليك، ثم اضغط «إعادة المحاولة».",
    },
  },
  "file-refused": {
    title: {
      en: "File refused",
      de: "Datei abgelehnt",
      es: "Archivo rechazado",
      fr: "Fichier refusé",
      ar: "رُفض الملف",
    },
    advice: {
      en: "The server refused a file. Tap Retry, and tell the project host if it happens again.",
      de: "Der Server hat eine Datei abgelehnt. Tippen Sie auf „Wiederholen“. Passiert es wieder, informieren Sie die Projektleitung.",
      es: "El servidor rechazó un archivo. Toque Reintentar y, si se repite, avise al responsable del proyecto.",
      fr: "Le serveur a refusé un fichier. Touchez Réessayer et, si cela se reproduit, prévenez le responsable du projet.",
      ar: "رفض الخادم أحد الملفات. اضغط «إعادة المحاولة»، وأبلغ مسؤول المشروع إن تكرر ذلك.",
    },
  },
  "file-too-large": {
    title: {
      en: "File too large",
      de: "Datei zu groß",
      es: "Archivo demasiado grande",
      fr: "Fichier trop volumineux",
      ar: "الملف كبير جدًا",
    },
    advice: {
      en: "A file is over the server's limit of 50 MB. Keep the interview and tell the project host.",
      de: "Eine Datei überschreitet die Servergrenze von 50 MB. Behalten Sie das Interview und informieren Sie die Projektleitung.",
      es: "Un archivo supera el límite de 50 MB del servidor. Conserve la entrevista y avise al responsable del proyecto.",
      fr: "Un fichier dépasse la limite de 50 Mo du serveur. Gardez l’entretien et prévenez le responsable du projet.",
      ar: "يتجاوز أحد الملفات حد الخادم البالغ 50 ميغابايت. احتفظ بالمقابلة وأبلغ مسؤول المشروع.",
    },
  },
  "file-damaged": {
    title: {
      en: "File arrived damaged",
      de: "Datei beschädigt",
      es: "El archivo llegó dañado",
      fr: "Fichier endommagé",
      ar: "وصل الملف تالفًا",
    },
    advice: {
      en: "A file was damaged on its way. Tap Retry to send it again.",
      de: "Eine Datei wurde unterwegs beschädigt. Tippen Sie auf „Wiederholen“, um sie erneut zu senden.",
      es: "Un archivo se dañó por el camino. Toque Reintentar para enviarlo de nuevo.",
      fr: "Un fichier a été endommagé en route. Touchez Réessayer pour le renvoyer.",
      ar: "تلف أحد الملفات أثناء نقله. اضغط «إعادة المحاولة» لإرساله مجددًا.",
    },
  },
  "file-missing": {
    title: {
      en: "File missing",
      de: "Datei fehlt",
      es: "Falta un archivo",
      fr: "Fichier manquant",
      ar: "الملف مفقود",
    },
    advice: {
      en: "A file is no longer on this device. The answers have arrived; tell the project host.",
      de: "Eine Datei ist nicht mehr auf diesem Gerät. Die Antworten sind angekommen. Informieren Sie die Projektleitung.",
      es: "Un archivo ya no está en este dispositivo. Las respuestas han llegado; avise al responsable del proyecto.",
      fr: "Un fichier n’est plus sur cet appareil. Les réponses sont arrivées ; prévenez le responsable du projet.",
      ar: "لم يعد أحد الملفات على هذا الجهاز. وصلت الإجابات؛ أبلغ مسؤول المشروع.",
    },
  },
  "daily-cap": {
    title: {
      en: "Demo limit reached",
      de: "Demo-Limit erreicht",
      es: "Límite de la demo alcanzado",
      fr: "Limite de la démo atteinte",
      ar: "بلغت حد الحساب التجريبي",
    },
    advice: {
      en: "The demonstration account has used up today's uploads. Tap Retry tomorrow.",
      de: "Das Demo-Konto hat die heutigen Uploads aufgebraucht. Tippen Sie morgen auf „Wiederholen“.",
      es: "La cuenta de demostración agotó los envíos de hoy. Toque Reintentar mañana.",
      fr: "Le compte de démonstration a épuisé ses envois du jour. Touchez Réessayer demain.",
      ar: "استنفد الحساب التجريبي عمليات الرفع لهذا اليوم. اضغط «إعادة المحاولة» غدًا.",
    },
  },
  device: {
    title: {
      en: "Could not be read",
      de: "Nicht lesbar",
      es: "No se pudo leer",
      fr: "Lecture impossible",
      ar: "تعذّرت القراءة",
    },
    advice: {
      en: "This device could not read the interview. Restart the app, then tap Retry.",
      de: "Dieses Gerät konnte das Interview nicht lesen. Starten Sie die App neu und tippen Sie auf „Wiederholen“.",
      es: "Este dispositivo no pudo leer la entrevista. Reinicie la aplicación y toque Reintentar.",
      fr: "Cet appareil n’a pas pu lire l’entretien. Redémarrez l’application, puis touchez Réessayer.",
      ar: "تعذّرت قراءة المقابلة على هذا الجهاز. أعد تشغيل التطبيق، ثم اضغط «إعادة المحاولة».",
    },
  },
});
