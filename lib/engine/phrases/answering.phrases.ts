import type { PhraseTable } from "./phrase.types";

/** The frame around every question, and the seven basic types. */
export const answeringPhrases = {
  forInterviewer: { en: "For the interviewer", de: "Interviewerhinweis", ar: "للمحاوِر" },
  questionHelp: { en: "Help", de: "Hilfe", ar: "مساعدة" },
  optionalQuestion: { en: "Optional", de: "Freiwillig", ar: "اختياري" },
  answerCarried: {
    en: "Kept from the last interview",
    de: "Aus dem letzten Interview übernommen",
    ar: "محفوظة من المقابلة السابقة",
  },
  answerPreset: { en: "Filled in beforehand", de: "Vorausgefüllt", ar: "معبأة مسبقًا" },
  illustration: { en: "Picture", de: "Abbildung", ar: "صورة" },
  enlargePicture: { en: "Enlarge: {label}", de: "Vergrößern: {label}", ar: "تكبير: {label}" },
  pictureUnavailable: {
    en: "This picture cannot be shown",
    de: "Dieses Bild kann nicht angezeigt werden",
    ar: "تعذّر عرض هذه الصورة",
  },
  chooseAny: {
    en: "Choose all that apply",
    de: "Mehrere Antworten möglich",
    ar: "اختر كل ما ينطبق",
  },
  chooseUpTo: { en: "Choose up to {max}", de: "Wählen Sie bis zu {max}", ar: "اختر حتى {max}" },
  chooseOrMore: {
    en: "Choose {min} or more",
    de: "Wählen Sie {min} oder mehr",
    ar: "اختر {min} أو أكثر",
  },
  chooseBetween: {
    en: "Choose {min} to {max}",
    de: "Wählen Sie {min} bis {max}",
    ar: "اختر من {min} إلى {max}",
  },
  chooseExactly: { en: "Choose {max}", de: "Wählen Sie {max}", ar: "اختر {max}" },
  chosenCount: { en: "{count} chosen", de: "{count} gewählt", ar: "تم اختيار {count}" },
  pleaseSpecify: { en: "Please specify", de: "Bitte angeben", ar: "يرجى التحديد" },
  searchOptions: { en: "Search", de: "Suchen", ar: "بحث" },
  clearSearch: { en: "Clear the search", de: "Suche löschen", ar: "مسح البحث" },
  nothingFound: {
    en: "Nothing matches “{typed}”. Try fewer letters.",
    de: "Nichts passt zu „{typed}“. Versuchen Sie es mit weniger Buchstaben.",
    ar: "لا نتائج تطابق «{typed}». جرّب أحرفًا أقل.",
  },
  showMoreOptions: {
    en: "Show more ({count} left)",
    de: "Mehr anzeigen (noch {count})",
    ar: "عرض المزيد (بقي {count})",
  },
  typeAnswer: { en: "Type the answer", de: "Antwort eingeben", ar: "اكتب الإجابة" },
  charactersUsed: {
    en: "{used} of {max} characters",
    de: "{used} von {max} Zeichen",
    ar: "{used} من {max} حرفًا",
  },
  rangeBetween: { en: "From {min} to {max}", de: "Von {min} bis {max}", ar: "من {min} إلى {max}" },
  rangeFrom: { en: "From {min}", de: "Ab {min}", ar: "ابتداءً من {min}" },
  rangeUpTo: { en: "Up to {max}", de: "Bis {max}", ar: "حتى {max}" },
  chooseDate: { en: "Choose a date", de: "Datum wählen", ar: "اختر تاريخًا" },
  dateToday: { en: "Today", de: "Heute", ar: "اليوم" },
  clearDate: { en: "Clear the date", de: "Datum löschen", ar: "مسح التاريخ" },
  scalePoint: { en: "{value} of {max}", de: "{value} von {max}", ar: "{value} من {max}" },
  onePerRow: {
    en: "Choose one answer for each",
    de: "Jeweils eine Antwort wählen",
    ar: "اختر إجابة واحدة لكل بند",
  },
  anyPerRow: {
    en: "Choose all that apply for each",
    de: "Jeweils mehrere Antworten möglich",
    ar: "اختر كل ما ينطبق لكل بند",
  },
  eachColumnOnce: {
    en: "Use each answer only once",
    de: "Jede Antwort nur einmal verwenden",
    ar: "استخدم كل إجابة مرة واحدة فقط",
  },
  betweenOpposites: {
    en: "The nearer to a word, the better it fits",
    de: "Je näher am Begriff, desto besser passt er",
    ar: "كلما اقتربت من الكلمة كانت أنسب",
  },
  fillEachRow: { en: "Fill in each row", de: "Jede Zeile ausfüllen", ar: "املأ كل صف" },
  rowsAnswered: { en: "{done} of {total}", de: "{done} von {total}", ar: "{done} من {total}" },
} satisfies PhraseTable;
