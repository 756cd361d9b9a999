/** A spreadsheet keeps 15 digits. */
const PLAIN_NUMBER = /^-?[\d.]{1,15}$/;

/** `"2"` and `"1.5"` are; `"02"` and `"1.50"` would not read back as they were written. */
export const isNumeral = (code: string) => PLAIN_NUMBER.test(code) && String(Number(code)) === code;

export const codeCell = (code: string) => (isNumeral(code) ? Number(code) : code);
