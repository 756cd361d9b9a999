import languages from "iso-639-1";

/** As its own speakers write it, so that they find it whatever language is showing. */
export function languageName(code: string): string {
  const [base = code, ...variant] = code.split("-");
  const name = languages.getNativeName(base);
  if (!name) return code;
  return variant.length > 0 ? `${name} (${variant.join("-")})` : name;
}
