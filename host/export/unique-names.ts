const SPSS_KEYWORDS = "all and by eq ge gt le lt ne not or to with".split(" ");

export function cutToBytes(text: string, bytes: number): string {
  const { read } = new TextEncoder().encodeInto(text, new Uint8Array(bytes));
  return text.slice(0, read);
}

/** Keeps letters and digits of any script. That is safe as a file name too. */
export function safeName(text: string, maxBytes: number, separator: "_" | "-" = "_"): string {
  const plain = text.normalize("NFC").replace(/[^\p{L}\d]+/gu, separator);
  return cutToBytes(plain, maxBytes).replace(/^[_-]|[_-]$/g, "");
}

/** Hands out names that SPSS accepts and that differ by more than case. A repeat ends in `__2`. */
export function createNamer(maxBytes: number): (wanted: string) => string {
  const taken = new Set(SPSS_KEYWORDS);
  return (wanted) => {
    const signed = wanted.replace(/_-(?=\d)/g, "_m");
    const lettered = /^\p{L}/u.test(signed) ? signed : `v${signed}`;
    let name = safeName(lettered, maxBytes);
    for (let repeat = 2; taken.has(name.toLowerCase()); repeat++) {
      name = `${safeName(lettered, maxBytes - `__${repeat}`.length)}__${repeat}`;
    }
    taken.add(name.toLowerCase());
    return name;
  };
}
