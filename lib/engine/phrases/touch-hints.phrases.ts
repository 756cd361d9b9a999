import type { PhraseTable } from "./phrase.types";

export const touchHintsPhrases = {
  slidebarHint: {
    en: "Drag the slider, or tap the line",
    de: "Regler ziehen oder auf die Linie tippen",
    ar: "اسحب المؤشر أو انقر على الخط",
  },
  allocationHint: {
    en: "Share out {total} points with the sliders",
    de: "{total} Punkte mit den Reglern verteilen",
    ar: "وزّع النقاط ({total}) باستخدام المؤشرات",
  },
  rankingHint: {
    en: "Drag the handles to put the best on top",
    de: "Am Griff ziehen, das Beste nach oben",
    ar: "اسحب المقابض لوضع الأفضل في الأعلى",
  },
  stackHint: {
    en: "Drag the card to a rating, or tap one",
    de: "Karte auf ein Urteil ziehen oder tippen",
    ar: "اسحب البطاقة إلى تقييم أو انقر عليه",
  },
  compareHint: {
    en: "Drag each one onto the scale",
    de: "Alles auf die Skala ziehen",
    ar: "اسحب كل عنصر إلى المقياس",
  },
  rankScaleHint: {
    en: "Drag each one onto the scale, best on top",
    de: "Auf die Skala ziehen, Bestes oben",
    ar: "اسحب كل عنصر إلى المقياس، والأفضل في الأعلى",
  },
  portfolioHint: {
    en: "Drag each one to its place on the grid",
    de: "Jedes an seinen Platz im Raster ziehen",
    ar: "اسحب كل عنصر إلى مكانه على الشبكة",
  },
  mappingHint: {
    en: "Drag each one to where it belongs",
    de: "Jedes dorthin ziehen, wo es hingehört",
    ar: "اسحب كل عنصر إلى المكان المناسب له",
  },
  associationHint: {
    en: "Drag each one onto every card it fits",
    de: "Jedes auf die passenden Karten ziehen",
    ar: "اسحب كل عنصر إلى البطاقات التي تناسبه",
  },
  poiHint: {
    en: "Tap the picture to pin a comment",
    de: "Ins Bild tippen und kommentieren",
    ar: "انقر على الصورة لتثبيت تعليق",
  },
  featureMarkHint: {
    en: "Tap the picture to mark a spot",
    de: "Ins Bild tippen, um zu markieren",
    ar: "انقر على الصورة لتحديد موضع",
  },
  markerWordsHint: {
    en: "Tap words, or swipe along them",
    de: "Wörter antippen oder überstreichen",
    ar: "انقر على الكلمات أو مرّر إصبعك عليها",
  },
  markerAreasHint: {
    en: "Draw a box on the picture",
    de: "Einen Rahmen im Bild aufziehen",
    ar: "ارسم إطارًا على الصورة",
  },
  markerBothHint: {
    en: "Tap words, or draw on the picture",
    de: "Wörter antippen oder Rahmen aufziehen",
    ar: "انقر على الكلمات أو ارسم على الصورة",
  },
  tapItemHint: {
    en: "Pick an item first",
    de: "Zuerst etwas wählen",
    ar: "اختر عنصرًا أولًا",
  },
  tapBrandHint: {
    en: "Now tap what fits it",
    de: "Jetzt Passendes antippen",
    ar: "انقر الآن على ما يناسبها",
  },
  tapPlaceHint: {
    en: "Now tap where it belongs",
    de: "Jetzt auf die passende Stelle tippen",
    ar: "انقر الآن على المكان المناسب",
  },
  tapCardsHint: {
    en: "Now tap the cards it fits",
    de: "Jetzt die passenden Karten antippen",
    ar: "انقر الآن على البطاقات المناسبة",
  },
} satisfies PhraseTable;
