import type { PhraseTable } from "./phrase.types";

export const touchStatusPhrases = {
  sliderUntouched: { en: "Not set yet", de: "Noch nicht gewählt", ar: "لم يُحدَّد بعد" },
  sliderSet: { en: "Set to {value}", de: "Gewählt: {value}", ar: "القيمة المحددة: {value}" },
  useSteps: {
    en: "Use steps of {step}",
    de: "Bitte in Schritten von {step}",
    ar: "استخدم خطوات مقدارها {step}",
  },
  pointsLeft: {
    en: "{count} points left",
    de: "Noch {count} Punkte",
    ar: "النقاط المتبقية: {count}",
  },
  pointsLeftOne: { en: "1 point left", de: "Noch 1 Punkt", ar: "بقيت نقطة واحدة" },
  pointsOver: {
    en: "{count} points too many",
    de: "{count} Punkte zu viel",
    ar: "النقاط الزائدة: {count}",
  },
  pointsOverOne: { en: "1 point too many", de: "1 Punkt zu viel", ar: "نقطة واحدة زائدة" },
  pointsDone: {
    en: "All {count} points given",
    de: "Alle {count} Punkte verteilt",
    ar: "تم توزيع كل النقاط ({count})",
  },
  rankingOpen: {
    en: "Put every item in order, or confirm the order shown",
    de: "Bitte ordnen Sie alle Einträge, oder bestätigen Sie die Reihenfolge",
    ar: "رتّب جميع العناصر أو أكّد الترتيب المعروض",
  },
  rankingUntouched: { en: "Not ranked yet", de: "Noch nicht geordnet", ar: "لم يُرتَّب بعد" },
  rankingDone: { en: "Ranked", de: "Geordnet", ar: "تم الترتيب" },
  cardsLeft: {
    en: "{count} cards left",
    de: "Noch {count} Karten",
    ar: "البطاقات المتبقية: {count}",
  },
  cardsLeftOne: { en: "1 card left", de: "Noch 1 Karte", ar: "بقيت بطاقة واحدة" },
  cardsDone: { en: "All cards rated", de: "Alle bewertet", ar: "تم تقييم كل البطاقات" },
  leftToPlace: {
    en: "{count} left to place",
    de: "Noch {count} zu platzieren",
    ar: "العناصر المتبقية: {count}",
  },
  allPlaced: { en: "All placed", de: "Alles platziert", ar: "تم وضع الكل" },
  placeShared: {
    en: "Give each item a place of its own",
    de: "Bitte geben Sie jedem Eintrag einen eigenen Platz",
    ar: "ضع كل عنصر في مكان خاص به",
  },
  leftToMatch: {
    en: "{count} left to match",
    de: "Noch {count} zuzuordnen",
    ar: "المتبقي للمطابقة: {count}",
  },
  allMatched: { en: "All matched", de: "Alles zugeordnet", ar: "تمت مطابقة الكل" },
  noMarks: { en: "Nothing marked yet", de: "Noch nichts markiert", ar: "لم يُحدَّد شيء بعد" },
  marksMade: { en: "{count} marked", de: "{count} markiert", ar: "عدد العلامات: {count}" },
  marksAllowed: {
    en: "Mark up to {count}",
    de: "Bis zu {count} möglich",
    ar: "حدّد حتى {count}",
  },
  marksAllowedOne: { en: "Mark one spot", de: "Eine Stelle markieren", ar: "حدّد موضعًا واحدًا" },
  marksUsed: {
    en: "{count} of up to {max} marked",
    de: "{count} von bis zu {max}",
    ar: "تم تحديد {count} من {max} كحد أقصى",
  },
  marksFull: {
    en: "All {count} marks used",
    de: "Alle {count} gesetzt",
    ar: "استُخدمت كل العلامات ({count})",
  },
  marksFullOne: { en: "Marked", de: "Markiert", ar: "تم التحديد" },
  tooManyMarks: {
    en: "Mark at most {count}",
    de: "Markieren Sie höchstens {count}",
    ar: "حدّد {count} على الأكثر",
  },
  pinCommentNeeded: {
    en: "Please add a comment to pin {number}",
    de: "Bitte kommentieren Sie Markierung {number}",
    ar: "يرجى إضافة تعليق إلى الدبوس {number}",
  },
  pinCommentTooLong: {
    en: "Shorten the comment on pin {number} to {max} characters",
    de: "Bitte kürzen Sie den Kommentar zu Markierung {number} auf {max} Zeichen",
    ar: "اختصر التعليق على الدبوس {number} إلى {max} حرف",
  },
  notInPassage: {
    en: "“{text}” is not in the text as it now reads. Remove that mark",
    de: "„{text}“ steht so nicht im Text. Bitte entfernen Sie diese Markierung",
    ar: "«{text}» غير موجود في النص الحالي. أزل هذه العلامة",
  },
  canvasSkipped: {
    en: "The question is skipped. You can go on",
    de: "Die Frage wird übersprungen. Sie können fortfahren",
    ar: "تم تخطي السؤال. يمكنك المتابعة",
  },
} satisfies PhraseTable;
