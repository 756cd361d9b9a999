/** Fieldlark's mark: a singing, crested lark whose wing is a tick. Fill it with the even-odd rule. */
export const larkMark = {
  size: 96,
  body: [
    // Crest, head and open beak
    "M43.5 7.5C49 13.4 55.5 15 63 15.6C69.3 16.1 74.3 20 76.6 25.2L89.6 23.4Q91.4 23.4 90 24.7L81.5 31L89.3 34.7Q90.8 35.8 89 36L78.3 37.4",
    // Breast, belly and tail
    "C81 59.5 68.5 76 49.5 76C33.5 76 23.5 66.5 17.5 55.5L4.6 33.2Q3.5 30.7 6.1 31.2L32.5 38.6C41 41 46.5 37.6 47.3 30.5Q47.6 27.8 48.6 25.6",
    // The crest's two feathers
    "Q42.6 23.6 39.6 18.8Q39 17.4 40.5 17.7Q44.3 18.7 47.7 18.4Q43.4 14.4 42.2 8.3Q42.2 6.5 43.5 7.5Z",
    // Eye
    "M66.5 25.5a3.1 3.1 0 1 0 0 6.2a3.1 3.1 0 1 0 0-6.2Z",
    // Wing
    "M35.2 56.6a3.3 3.3 0 0 1 4.7-4.7L46.5 58.5L60.9 44.1a3.3 3.3 0 0 1 4.7 4.7L48.85 65.55a3.3 3.3 0 0 1-4.7 0Z",
  ].join(""),
  legs: "M45.5 74L43 87.5H48.5M56 73.5L56.5 87.5H62",
  legWidth: 3,
} as const;
