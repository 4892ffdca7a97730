import { hash } from 'node:crypto';

/** Chance that falls the same way on every run. */
export function newDice() {
  let rolls = 0;
  const fraction = () => hash('sha1', `${rolls++}`, 'buffer').readUInt32BE() / 2 ** 32;
  return {
    between: (low: number, high: number) => low + Math.floor(fraction() * (high - low + 1)),
    oneIn: (times: number) => fraction() * times < 1,
    /** Some of the choices, none twice, and the weightier more often. */
    draw: <Choice>(
      choices: readonly Choice[],
      count: number,
      weightOf: (choice: Choice) => number = () => 1,
    ) =>
      choices
        .map((choice) => ({ choice, rank: fraction() ** (1 / weightOf(choice)) }))
        .sort((a, b) => b.rank - a.rank)
        .slice(0, count)
        .map(({ choice }) => choice),
  };
}
