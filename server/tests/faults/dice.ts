import { hash } from 'node:crypto';

/** Choices that follow from a seed. */
export function dice(seed) {
  let rolls = 0;
  const int = (low, high) =>
    low + (hash('md5', `${seed} ${rolls++}`, 'buffer').readUInt32BE() % (high - low + 1));
  return {
    int,
    pick: (choices) => choices[int(0, choices.length - 1)],
    oneIn: (times) => int(1, times) === 1,
  };
}
