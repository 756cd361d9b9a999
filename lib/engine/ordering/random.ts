import { uniformInt } from "pure-rand/distribution/uniformInt";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";

const UINT32 = 2 ** 32;

/** MurmurHash3's finaliser: neighbouring inputs give unrelated outputs. */
function mixBits(input: number): number {
  const a = Math.imul(input ^ (input >>> 16), 0x85ebca6b);
  const b = Math.imul(a ^ (a >>> 13), 0xc2b2ae35);
  return b ^ (b >>> 16);
}

/** Derives a seed from a name, so that no draw depends on the draws before it. */
export function seedFor(seed: number, name: string): number {
  let hash = mixBits(seed ^ mixBits(seed / UINT32 + 1));
  for (let at = 0; at < name.length; at++) {
    hash = Math.imul(hash ^ name.charCodeAt(at), 0x01000193);
  }
  return mixBits(hash) >>> 0;
}

/** A number from 0 up to 1 that follows from the seed and the name alone. */
export function fractionFor(seed: number, name: string): number {
  return seedFor(seed, name) / UINT32;
}

export interface Random {
  /** Both ends included. */
  int(min: number, max: number): number;
  /** From 0 to 1, in thousandths. */
  fraction(): number;
  pick<T>(items: readonly T[]): T;
  shuffle<T>(items: readonly T[]): T[];
}

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seedFor(seed, "random"));
  generator.jump();
  const int = (min: number, max: number) => uniformInt(generator, min, Math.max(min, max));
  return {
    int,
    fraction: () => int(0, 1000) / 1000,
    pick(items) {
      const item = items[int(0, items.length - 1)];
      if (item === undefined) throw new RangeError("There is nothing to pick from");
      return item;
    },
    shuffle(items) {
      const left = [...items];
      return items.flatMap(() => left.splice(int(0, left.length - 1), 1));
    },
  };
}
