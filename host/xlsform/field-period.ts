/** The dates of an XLSForm that names none. */
export const NO_FIELD_PERIOD = { fieldStart: "2020-01-01", fieldEnd: "2099-12-31" };
