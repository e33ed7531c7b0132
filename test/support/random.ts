import { createHash } from 'node:crypto';

/** A deterministic random source. */
export function createRandom(seed: number) {
  let counter = 0;
  const pickInteger = (limit: number) =>
    createHash('md5').update(`${seed}:${counter++}`).digest().readUInt32BE() % limit;
  return { pickInteger, pickItem: (items) => items[pickInteger(items.length)] };
}
