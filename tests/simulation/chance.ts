import { createHash } from 'node:crypto';

/** All of a run's randomness, from its seed. */
export function chanceFrom(seed) {
  let [block, pool, used] = [0, Buffer.alloc(0), 0];
  function bytes(count) {
    if (used + count > pool.length) {
      pool = createHash('shake128', { outputLength: 4096 }).update(`${seed} ${block++}`).digest();
      used = 0;
    }
    return pool.subarray(used, (used += count));
  }
  const random = () => bytes(4).readUInt32BE() / 2 ** 32;
  const between = (least, most) => least + Math.floor(random() * (most - least + 1));
  return {
    random,
    between,
    happens: (probability) => random() < probability,
    pick: (items) => items[between(0, items.length - 1)],
    id: () =>
      bytes(16)
        .toString('hex')
        .replace(/(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-'),
  };
}
