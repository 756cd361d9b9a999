import type { PhraseTable } from "./phrase.types";

export const touchControlsPhrases = {
  undoStep: { en: "Undo", de: "Rückgängig", ar: "تراجع" },
  startOver: { en: "Start over", de: "Neu beginnen", ar: "البدء من جديد" },
  morePoints: { en: "More for {label}", de: "Mehr für {label}", ar: "زيادة لـ{label}" },
  fewerPoints: { en: "Less for {label}", de: "Weniger für {label}", ar: "إنقاص من {label}" },
  keepOrder: { en: "Keep this order", de: "Reihenfolge übernehmen", ar: "اعتماد هذا الترتيب" },
  rankedItem: {
    en: "{label}, place {rank} of {count}",
    de: "{label}, Platz {rank} von {count}",
    ar: "{label}، المرتبة {rank} من {count}",
  },
  moveUp: { en: "Move {label} up", de: "{label} nach oben", ar: "تحريك {label} إلى الأعلى" },
  moveDown: { en: "Move {label} down", de: "{label} nach unten", ar: "تحريك {label} إلى الأسفل" },
  moveLeft: { en: "Move {label} left", de: "{label} nach links", ar: "تحريك {label} إلى اليسار" },
  moveRight: {
    en: "Move {label} right",
    de: "{label} nach rechts",
    ar: "تحريك {label} إلى اليمين",
  },
  makeLarger: { en: "Make {label} larger", de: "{label} vergrößern", ar: "تكبير {label}" },
  makeSmaller: { en: "Make {label} smaller", de: "{label} verkleinern", ar: "تصغير {label}" },
  takeOff: { en: "Remove {label}", de: "{label} entfernen", ar: "إزالة {label}" },
  takeOffCard: {
    en: "Remove {label} from {card}",
    de: "{label} von {card} entfernen",
    ar: "إزالة {label} من {card}",
  },
  moreItems: {
    en: "More items, page {page} of {pages}",
    de: "Weitere Einträge, Seite {page} von {pages}",
    ar: "عناصر أخرى، الصفحة {page} من {pages}",
  },
  placeInMiddle: { en: "Place in the middle", de: "In die Mitte setzen", ar: "ضعه في المنتصف" },
  placedItem: { en: "{label}, placed", de: "{label}, platziert", ar: "{label}، تم وضعه" },
  itemAtValue: {
    en: "{label}, at {value}",
    de: "{label}, bei {value}",
    ar: "{label}، عند {value}",
  },
  itemAtSpot: {
    en: "{label}, {x}% from the left, {y}% from the top",
    de: "{label}, {x} % von links, {y} % von oben",
    ar: "{label}، {x}٪ من اليسار و{y}٪ من الأعلى",
  },
  ratedCards: {
    en: "Tap a card below to rate it again",
    de: "Unten eine Karte antippen, um sie neu zu bewerten",
    ar: "انقر على بطاقة أدناه لإعادة تقييمها",
  },
  rateAgain: {
    en: "{label}: {rating}. Rate again",
    de: "{label}: {rating}. Neu bewerten",
    ar: "{label}: {rating}. إعادة التقييم",
  },
  markKinds: { en: "Mark with", de: "Markieren mit", ar: "نوع العلامة" },
  addMark: { en: "Add a mark", de: "Markierung setzen", ar: "إضافة علامة" },
  markNumber: { en: "Mark {number}", de: "Markierung {number}", ar: "العلامة {number}" },
  pinComment: {
    en: "Comment on pin {number}",
    de: "Kommentar zu Markierung {number}",
    ar: "تعليق على الدبوس {number}",
  },
  noPinComment: { en: "No comment", de: "Kein Kommentar", ar: "لا يوجد تعليق" },
  pinPlaceholder: {
    en: "What about this spot?",
    de: "Was fällt Ihnen hier auf?",
    ar: "ما رأيك في هذا الموضع؟",
  },
  skipCanvas: { en: "Skip this question", de: "Frage überspringen", ar: "تخطي هذا السؤال" },
} satisfies PhraseTable;
