import type { PhraseTable } from "./phrase.types";

export const checksPhrases = {
  required: {
    en: "Please answer this question",
    de: "Bitte beantworten Sie diese Frage",
    ar: "يرجى الإجابة عن هذا السؤال",
  },
  invalidAnswer: {
    en: "This answer does not fit the question",
    de: "Diese Antwort passt nicht zur Frage",
    ar: "هذه الإجابة لا تناسب السؤال",
  },
  otherNeeded: {
    en: "Please type the answer for “{label}”",
    de: "Bitte ergänzen Sie die Angabe zu „{label}“",
    ar: "يرجى كتابة الإجابة الخاصة بـ«{label}»",
  },
  tooFewChoices: {
    en: "Choose at least {count}",
    de: "Wählen Sie mindestens {count}",
    ar: "اختر {count} على الأقل",
  },
  tooManyChoices: {
    en: "Choose at most {count}",
    de: "Wählen Sie höchstens {count}",
    ar: "اختر {count} على الأكثر",
  },
  textTooShort: {
    en: "Type at least {count} characters",
    de: "Geben Sie mindestens {count} Zeichen ein",
    ar: "الحد الأدنى لعدد الأحرف هو {count}",
  },
  textTooLong: {
    en: "Type at most {count} characters",
    de: "Geben Sie höchstens {count} Zeichen ein",
    ar: "الحد الأقصى لعدد الأحرف هو {count}",
  },
  notAnEmail: {
    en: "Enter an e-mail address, such as name@example.com",
    de: "Geben Sie eine E-Mail-Adresse ein, etwa name@example.com",
    ar: "أدخل عنوان بريد إلكتروني، مثل name@example.com",
  },
  notAPhone: {
    en: "Enter a phone number of 6 to 15 digits",
    de: "Geben Sie eine Telefonnummer mit 6 bis 15 Ziffern ein",
    ar: "أدخل رقم هاتف من 6 إلى 15 رقمًا",
  },
  notLikeMask: {
    en: "Enter it in the form {mask}",
    de: "Geben Sie es in der Form {mask} ein",
    ar: "أدخله بالصيغة {mask}",
  },
  notANumber: {
    en: "“{typed}” is not a number",
    de: "„{typed}“ ist keine Zahl",
    ar: "«{typed}» ليس رقمًا",
  },
  wholeNumber: {
    en: "Enter a whole number, with no decimals or separators",
    de: "Geben Sie eine ganze Zahl ohne Komma und Punkt ein",
    ar: "أدخل عددًا صحيحًا دون كسور أو فواصل",
  },
  tooManyDecimals: {
    en: "Use at most {count} decimals, and no thousands separator",
    de: "Höchstens {count} Nachkommastellen, ohne Tausenderpunkt",
    ar: "الحد الأقصى للمنازل العشرية هو {count}، دون فاصل آلاف",
  },
  tooManyDecimalsOne: {
    en: "Use at most 1 decimal, and no thousands separator",
    de: "Höchstens 1 Nachkommastelle, ohne Tausenderpunkt",
    ar: "استخدم منزلة عشرية واحدة على الأكثر، دون فاصل آلاف",
  },
  numberBetween: {
    en: "Enter a number from {min} to {max}",
    de: "Geben Sie eine Zahl von {min} bis {max} ein",
    ar: "أدخل رقمًا من {min} إلى {max}",
  },
  numberTooSmall: {
    en: "Enter at least {min}",
    de: "Geben Sie mindestens {min} ein",
    ar: "أدخل {min} على الأقل",
  },
  numberTooLarge: {
    en: "Enter at most {max}",
    de: "Geben Sie höchstens {max} ein",
    ar: "أدخل {max} على الأكثر",
  },
  tooManyDigits: {
    en: "Enter at most {count} digits",
    de: "Geben Sie höchstens {count} Ziffern ein",
    ar: "أدخل {count} رقمًا على الأكثر",
  },
  notADay: {
    en: "“{typed}” is not a date",
    de: "„{typed}“ ist kein Datum",
    ar: "«{typed}» ليس تاريخًا",
  },
  dayTooEarly: {
    en: "Choose {min} or later",
    de: "Wählen Sie den {min} oder später",
    ar: "اختر {min} أو بعده",
  },
  dayTooLate: {
    en: "Choose {max} or earlier",
    de: "Wählen Sie den {max} oder früher",
    ar: "اختر {max} أو قبله",
  },
  rowsLeft: {
    en: "{count} rows still need an answer",
    de: "In {count} Zeilen fehlt noch eine Antwort",
    ar: "صفوف ما زالت تحتاج إلى إجابة: {count}",
  },
  rowsLeftOne: {
    en: "1 row still needs an answer",
    de: "In 1 Zeile fehlt noch eine Antwort",
    ar: "صف واحد ما زال يحتاج إلى إجابة",
  },
  columnRepeated: {
    en: "Choose “{label}” only once",
    de: "Wählen Sie „{label}“ nur einmal",
    ar: "اختر «{label}» مرة واحدة فقط",
  },
} satisfies PhraseTable;
