/** A spreadsheet keeps 15 digits. */
const PLAIN_NUMBER = /^-?[\d.]{1,15}$/;

/**
 * True for `"2"` and `"1.5"`. False for `"02"` and `"1.50"`, which would change if read as numbers.
 */
export const isNumeral = (code: string) => PLAIN_NUMBER.test(code) && String(Number(code)) === code;

export const codeCell = (code: string) => (isNumeral(code) ? Number(code) : code);
