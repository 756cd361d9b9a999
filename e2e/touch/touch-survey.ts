const titled = (code) => code[0].toUpperCase() + code.slice(1);
const pictured = (codes, fileOf) =>
  codes.map((code) => ({ code, label: titled(code), imageRef: fileOf(code) }));
export const worded = (codes) => codes.map((code) => ({ code, label: titled(code) }));

const JUICES = ["grovana", "orchelle", "pulpino"];
const PACKS = pictured(JUICES, (code) => `store-check/media/pack-${code}.jpg`);
const WORLDS = pictured(["city", "coast"], (code) => `car-clinic/media/world-${code}.jpg`);
const PENS = worded(["like", "dislike"]);

const numbered = (labels) => labels.map((label, at) => ({ code: String(at + 1), label }));

export const AGREEMENT = numbered([
  "Disagree strongly",
  "Disagree somewhat",
  "Neither agree nor disagree",
  "Agree somewhat",
  "Agree strongly",
]);
export const CARS = numbered(["Compact", "SUV", "Saloon", "Estate"]).map((car, at) => ({
  ...car,
  imageRef: `car-clinic/media/car-${"abcd"[at]}.jpg`,
}));
export const LONG_NAMES = numbered(
  Array.from({ length: 16 }, (_, at) => `Veltora Grand Tourer Long Range Edition ${at + 1}`),
);

export const PASSAGE = "Pressed today, in your glass tomorrow. Nothing added, nothing taken away.";

const ENDS = { minLabel: "Poor", maxLabel: "Excellent" };
const AXES = { x: { low: "Cheap", high: "Dear" }, y: { low: "Plain", high: "Special" } };

/** One question of each touch type, named after it. The files are the samples'. */
const QUESTIONS = {
  slidebar: { params: { min: 0, max: 10, ...ENDS } },
  point_allocation: { options: PACKS, params: { totalPoints: 100 } },
  ranking: { options: PACKS },
  stack_matrix: { options: PACKS, params: { columns: worded(["never", "maybe", "surely"]) } },
  product_compare: { options: PACKS, params: { min: 0, max: 10, step: 1, ...ENDS } },
  product_rank_scale: { options: worded(JUICES), params: { min: 0, max: 10, step: 1, ...ENDS } },
  portfolio: { options: PACKS, params: { gridAxes: AXES } },
  mapping: { options: worded(JUICES), mediaRefs: ["store-check/media/floor-plan.jpg"] },
  association: { options: WORLDS, params: { columns: worded(JUICES) } },
  poi: { mediaRefs: ["car-clinic/media/cockpit.jpg"], params: { maxMarks: 3 } },
  feature_mark: { options: PENS, mediaRefs: ["car-clinic/media/car-a.jpg"] },
  marker: {
    options: PENS,
    mediaRefs: ["store-check/media/shelf.jpg"],
    params: { passage: PASSAGE },
  },
};

export const questionOf = (type, changes = {}) => ({
  id: type,
  type,
  text: `What do you say to this ${type.replaceAll("_", " ")}?`,
  required: true,
  ...QUESTIONS[type],
  ...changes,
});

export const pagesOf = (questions) =>
  questions.map((question) => ({ id: `page_${question.id}`, questions: [question] }));
