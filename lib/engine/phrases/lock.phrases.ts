import type { Catalogue } from "../text/catalogue.types";

/** A device that is handed to a respondent, or left on a stand. */
export const lockPhrases = {
  handOver: {
    en: "Lock and hand over",
    de: "Sperren und übergeben",
    es: "Bloquear y entregar",
    fr: "Verrouiller et confier",
    ar: "قفل الجهاز وتسليمه",
  },
  handBack: {
    en: "Please hand the device back.",
    de: "Bitte geben Sie das Gerät zurück.",
    es: "Devuelva el dispositivo, por favor.",
    fr: "Veuillez rendre l’appareil.",
    ar: "يرجى إعادة الجهاز.",
  },
  permissionLocked: {
    en: "Please ask a member of staff to allow this on the device.",
    de: "Bitte lassen Sie dies vom Personal auf dem Gerät erlauben.",
    es: "Pida al personal que lo permita en el dispositivo.",
    fr: "Veuillez demander au personnel de l’autoriser sur l’appareil.",
    ar: "يرجى أن تطلب من أحد الموظفين السماح بذلك على الجهاز.",
  },
  welcomeTitle: {
    en: "Welcome",
    de: "Willkommen",
    es: "Le damos la bienvenida",
    fr: "Bienvenue",
    ar: "مرحبًا بك",
  },
  welcomeMessage: {
    en: "We would like to hear what you think.",
    de: "Ihre Meinung interessiert uns.",
    es: "Nos gustaría conocer su opinión.",
    fr: "Votre avis nous intéresse.",
    ar: "يسعدنا أن نعرف رأيك.",
  },
  welcomeStart: {
    en: "Start the survey",
    de: "Umfrage starten",
    es: "Empezar la encuesta",
    fr: "Commencer l’enquête",
    ar: "ابدأ الاستطلاع",
  },
  stillThereTitle: {
    en: "Are you still there?",
    de: "Sind Sie noch da?",
    es: "¿Sigue ahí?",
    fr: "Êtes-vous toujours là ?",
    ar: "هل ما زلت هنا؟",
  },
  stillThereMessage: {
    en: {
      one: "The survey starts afresh in {count} second.",
      other: "The survey starts afresh in {count} seconds.",
    },
    de: {
      one: "Die Umfrage beginnt in {count} Sekunde von vorn.",
      other: "Die Umfrage beginnt in {count} Sekunden von vorn.",
    },
    es: {
      one: "La encuesta volverá a empezar en {count} segundo.",
      other: "La encuesta volverá a empezar en {count} segundos.",
    },
    fr: {
      one: "L’enquête recommencera dans {count} seconde.",
      other: "L’enquête recommencera dans {count} secondes.",
    },
    ar: {
      one: "يبدأ الاستطلاع من جديد بعد ثانية واحدة.",
      two: "يبدأ الاستطلاع من جديد بعد ثانيتين.",
      few: "يبدأ الاستطلاع من جديد بعد {count} ثوانٍ.",
      many: "يبدأ الاستطلاع من جديد بعد {count} ثانية.",
      other: "يبدأ الاستطلاع من جديد بعد {count} ثانية.",
    },
  },
  stillThere: {
    en: "Yes, carry on",
    de: "Ja, weitermachen",
    es: "Sí, continuar",
    fr: "Oui, continuer",
    ar: "نعم، متابعة",
  },
  startAfresh: {
    en: "Start afresh",
    de: "Von vorn beginnen",
    es: "Volver a empezar",
    fr: "Recommencer",
    ar: "البدء من جديد",
  },
  surveyClosedTitle: {
    en: "This survey has ended",
    de: "Diese Umfrage ist beendet",
    es: "Esta encuesta ha terminado",
    fr: "Cette enquête est terminée",
    ar: "انتهى هذا الاستطلاع",
  },
  surveyClosedMessage: {
    en: "Thank you for your interest.",
    de: "Vielen Dank für Ihr Interesse.",
    es: "Gracias por su interés.",
    fr: "Merci de votre intérêt.",
    ar: "شكرًا على اهتمامك.",
  },
  surveyUnavailable: {
    en: "The survey could not be opened. Please tell a member of staff.",
    de: "Die Umfrage ließ sich nicht öffnen. Bitte wenden Sie sich an das Personal.",
    es: "No se pudo abrir la encuesta. Avise al personal.",
    fr: "L’enquête n’a pas pu s’ouvrir. Veuillez prévenir le personnel.",
    ar: "تعذّر فتح الاستطلاع. يرجى إبلاغ أحد الموظفين.",
  },
} satisfies Catalogue;
