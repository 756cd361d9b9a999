import { randomBytes, scrypt, timingSafeEqual, type ScryptOptions } from "node:crypto";

/** One of the scrypt settings that OWASP recommends. It needs only 16 MiB for each sign-in. */
const COST = { N: 2 ** 14, r: 8, p: 5 };
const KEY_BYTES = 32;

/** Each hash names its own cost, so raising `COST` leaves existing passwords valid. */
const format = (salt: Buffer, key: Buffer, { N, r, p } = COST) =>
  ["scrypt", N, r, p, salt.toString("base64"), key.toString("base64")].join("$");

/** No password matches it, and finding that out takes as long as for a real hash. */
export const DECOY_HASH = format(randomBytes(16), randomBytes(KEY_BYTES));

function deriveKey(password: string, salt: Buffer, cost: ScryptOptions): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    // Keyboards differ in how they compose "é".
    scrypt(password.normalize("NFKC"), salt, KEY_BYTES, cost, (error, key) => {
      if (error) reject(error);
      else resolve(key);
    });
  });
}

export async function hashPassword(password: string, cost = COST): Promise<string> {
  const salt = randomBytes(16);
  return format(salt, await deriveKey(password, salt, cost), cost);
}

export async function verifyPassword(password: string, hash: string): Promise<boolean> {
  const [scheme, N, r, p, salt, key] = hash.split("$");
  if (scheme !== "scrypt" || !salt || !key) throw new Error("The password hash is malformed");
  const cost = { N: Number(N), r: Number(r), p: Number(p) };
  const derived = await deriveKey(password, Buffer.from(salt, "base64"), cost);
  return timingSafeEqual(derived, Buffer.from(key, "base64"));
}
