import type { PhraseTable } from "./phrase.types";

export const enginePhrases = {
  listComma: { en: ", ", de: ", ", ar: "، " },
  listAnd: { en: " and ", de: " und ", ar: " و" },
  yes: { en: "Yes", de: "Ja", ar: "نعم" },
  no: { en: "No", de: "Nein", ar: "لا" },
  dontKnow: { en: "Don't know", de: "Weiß nicht", ar: "لا أعرف" },
  noAnswer: { en: "No answer", de: "Keine Angabe", ar: "لا إجابة" },
  closingComplete: {
    en: "That was the last question. We appreciate your time.",
    de: "Das war die letzte Frage. Schön, dass Sie sich Zeit genommen haben.",
    ar: "كان هذا هو السؤال الأخير. نقدّر وقتك.",
  },
  closingScreenedOut: {
    en: "Those are all the questions we have for you today. We appreciate your time.",
    de: "Das waren für heute schon alle Fragen an Sie. Schön, dass Sie sich Zeit genommen haben.",
    ar: "هذه كل أسئلتنا لك اليوم. نقدّر وقتك.",
  },
  closingQuotaFull: {
    en: "We have already spoken to enough people in your group. We appreciate your time.",
    de: "Aus Ihrer Gruppe haben wir bereits genug Personen befragt. Schön, dass Sie sich Zeit genommen haben.",
    ar: "لقد تحدثنا مع عدد كافٍ من الأشخاص في فئتك. نقدّر وقتك.",
  },
  closingBrokenOff: {
    en: "We will stop here. We appreciate your time.",
    de: "Wir hören an dieser Stelle auf. Schön, dass Sie sich Zeit genommen haben.",
    ar: "سنتوقف هنا. نقدّر وقتك.",
  },
  closingNoConsent: {
    en: "That is quite all right. None of your answers have been kept.",
    de: "Das ist völlig in Ordnung. Keine Ihrer Antworten wurde gespeichert.",
    ar: "لا بأس بذلك. لم يتم الاحتفاظ بأي من إجاباتك.",
  },
  quotaWarning: {
    en: "The quota “{cell}” is already full.",
    de: "Die Quote „{cell}“ ist bereits erfüllt.",
    ar: "الحصة «{cell}» مكتملة بالفعل.",
  },
  labelRepeated: {
    en: "There is already an interview for “{label}” on this device.",
    de: "Für „{label}“ gibt es auf diesem Gerät bereits ein Interview.",
    ar: "توجد مقابلة باسم «{label}» على هذا الجهاز بالفعل.",
  },
  pageTooSoon: {
    en: "Please take a little more time on this page",
    de: "Bitte nehmen Sie sich für diese Seite noch etwas Zeit",
    ar: "يرجى قضاء وقت أطول قليلًا في هذه الصفحة",
  },
  interviewFull: {
    en: "This interview has reached its limit of 1 MiB. Shorten a long answer, or break off to send it as it is.",
    de: "Dieses Interview hat seine Grenze von 1 MiB erreicht. Kürzen Sie eine lange Antwort oder brechen Sie ab, um es so zu senden.",
    ar: "بلغت هذه المقابلة حدّها البالغ 1 ميبيبايت. اختصر إجابة طويلة أو أنهِ المقابلة لإرسالها كما هي.",
  },
} satisfies PhraseTable;
