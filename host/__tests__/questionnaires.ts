export const options = (...labels) => labels.map((label, index) => ({ code: index + 1, label }));

export const question = (id, type, parts = {}) => ({ id, type, text: `Question ${id}`, ...parts });

/** One page for each question, unless `parts` brings its own pages. */
export const definition = (questions, parts = {}) => ({
  id: "survey",
  licensee: 7,
  company: "Acme",
  title: "Survey",
  fieldStart: "2020-01-01",
  fieldEnd: "2099-12-31",
  pages: questions.map((one) => ({ id: `page-${one.id}`, questions: [one] })),
  ...parts,
});
