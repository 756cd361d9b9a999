/** An example of each optional field of the interview document. */
export const LATER_FIELDS = {};
