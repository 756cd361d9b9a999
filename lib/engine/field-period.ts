/** The dates of an XLSForm that names none. */
export const NO_FIELD_PERIOD = { fieldStart: "2020-01-01", fieldEnd: "2099-12-31" };

export const hasFieldPeriod = ({ fieldStart, fieldEnd }: typeof NO_FIELD_PERIOD) =>
  fieldStart !== NO_FIELD_PERIOD.fieldStart || fieldEnd !== NO_FIELD_PERIOD.fieldEnd;
