/** Options numbered from 1. An object is taken as it is, with its number added. */
export const options = (...labels) =>
  labels.map((label, index) => ({
    code: String(index + 1),
    ...(typeof label === "string" ? { label } : label),
  }));

export const pageOf = (...questions) => ({ id: questions[0].id.toLowerCase(), questions });

export const yesOrNo = (id, parts = {}) => ({
  id,
  type: "single",
  text: `Question ${id}`,
  options: options("Yes", "No"),
  ...parts,
});

export const brand = (label) => ({
  label,
  imageRef: `brand-tracker/media/brand-${label.toLowerCase()}.png`,
});
const points = (count) =>
  options(...Array.from({ length: count }, (_, index) => String(index + 1)));

const TOWNS = ["Köln", "München", "Gießen", "Aachen", "Bremen", "Lübeck", "Mainz", "Ulm"];
const stores = Array.from({ length: 200 }, (_, index) => `${TOWNS[index % 8]}, store ${index + 1}`);

/** Every way in which the seven basic types can be drawn, a few to a page. */
export const DISPLAY_PAGES = [
  pageOf({
    id: "DRINKS",
    type: "multi",
    text: "Which of these did you drink **yesterday**, *however little*?",
    instruction: "Do not read out. Probe once: anything else?",
    help: "Count drinks at home, at work and on the way.",
    required: true,
    dontKnow: true,
    noAnswer: true,
    options: options(
      ...["Filter coffee", "Espresso", "Green tea"].map((label) => ({ label, group: "Hot" })),
      ...["Apple juice", "Kohlensäurehaltiges Erfrischungsgetränk"].map((label) => ({
        label,
        group: "Cold",
      })),
      { label: "Something else", other: true },
      { label: "None of these", exclusive: true },
    ),
    params: { optionColumns: 3, maxChoices: 3 },
  }),
  pageOf({
    id: "BRAND",
    type: "single",
    text: "Which brand do you buy most often?",
    zoom: true,
    options: options(...["Morvena", "Altabruma", "Kaffino", "Nottero"].map(brand), "It varies"),
    params: { display: "pictures" },
  }),
  pageOf({
    id: "STORE",
    type: "single",
    text: "Where do you buy {{BRAND}}?",
    required: true,
    options: options(...stores, { label: "Another store", other: true }),
    params: { search: true },
  }),
  pageOf(
    { id: "STARS", type: "scale", text: "How good is its taste?", params: { display: "stars" } },
    {
      id: "FACES",
      type: "scale",
      text: "How do you feel about its price?",
      params: { display: "faces", minLabel: "Very unhappy", maxLabel: "Very happy" },
    },
    { id: "AGREE", type: "scale", text: "Is it worth it?", params: { min: -3, max: 3 } },
    {
      id: "NPS",
      type: "scale",
      text: "Would you recommend it?",
      required: true,
      params: { display: "nps" },
    },
  ),
  pageOf(
    {
      id: "SPENT",
      type: "numeric",
      text: "What did you last pay?",
      required: true,
      params: { min: 0, max: 50, unit: "€" },
    },
    { id: "DAY", type: "date", text: "When was that?", params: { max: "today" } },
    { id: "POSTCODE", type: "open", text: "What is your postcode?", params: { mask: "9999 AA" } },
    {
      id: "WISH",
      type: "open",
      text: "What should change?",
      params: { multiline: true, maxLength: 200 },
    },
  ),
  pageOf({
    id: "RATINGS",
    type: "matrix",
    text: "How do you rate the store on each of these?",
    required: true,
    options: options(
      "Range of coffees",
      "Finding your way",
      "Advice from the staff",
      "Waiting at the till",
      "Parking",
      "Preis-Leistungs-Verhältnis der Eigenmarkenprodukte",
      { label: "Anything else", other: true },
    ),
    params: { columns: options("Poor", "Fair", "Good", "Very good", "Excellent") },
  }),
  pageOf(
    {
      id: "OPPOSITES",
      type: "matrix",
      text: "What is the brand like?",
      options: options(
        { label: "Old-fashioned", oppositeLabel: "Modern" },
        { label: "Everyday", oppositeLabel: "Luxurious" },
      ),
      params: { columns: points(7) },
    },
    {
      id: "OCCASIONS",
      type: "matrix",
      text: "When do you drink each?",
      options: options("Espresso", "Filter coffee"),
      params: {
        multiple: true,
        columns: options("Morning", "Evening", { label: "Never", exclusive: true }),
      },
    },
  ),
  pageOf({
    id: "SHELF",
    type: "matrix",
    text: "What is on the shelf?",
    required: true,
    options: options(...["Morvena", "Altabruma"].map(brand)),
    params: {
      columns: [
        { code: "listed", label: "Listed", type: "yes_no" },
        { code: "price", label: "Price", type: "numeric", min: 0, unit: "€", onlyIf: "listed" },
        {
          code: "facings",
          label: "Facings",
          type: "numeric",
          min: 0,
          decimals: 0,
          onlyIf: "listed",
        },
        {
          code: "place",
          label: "Place",
          type: "single",
          onlyIf: "listed",
          optional: true,
          options: options("Top shelf", "At eye level", "Within reach", "Bottom shelf"),
        },
      ],
    },
  }),
];
