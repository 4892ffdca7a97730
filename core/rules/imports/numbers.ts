import { dec } from '../../money';
import { numberReadings } from '../typed-text';
import { textOf, type Cell } from './table';

const MAX_NUMBER_LENGTH = 60;
const EXPONENT = /^-?\d([.,]\d+)?e[+-]?\d{1,2}$/i;

// Only words that leave a figure as it is: `2 dozen`, `5k` and another currency's code do not.
const HARMLESS_WORDS = [
  '[a-z]{0,2}\\p{Sc}|kr|zł|kč|rs|rp|rm|le|sr|kd|ج\\.?م|ر\\.?س|د\\.[إكأب]|جنيه|ريال|درهم|دينار',
  'pcs?|pieces?|units?|ea|each|uds?|unidad(es)?|قطعة|حبة',
].join('|');

/** Makes the function that gives a cell's worth under each decimal sign, as sheets show numbers. */
export function cellReadings(currency: string) {
  const word = `(${HARMLESS_WORDS}|${currency})`;
  const dressing = new RegExp(`^'|(?<=^[-(]?)${word}(\\.? |(?<=[a-z])\\.)?| ?${word}\\.?$`, 'giu');

  return (cell: Cell): ReturnType<typeof numberReadings> => {
    const text = textOf(cell);
    if (typeof cell !== 'string') return { '.': text, ',': text };
    if (text.length > MAX_NUMBER_LENGTH) return { '.': undefined, ',': undefined };
    if (EXPONENT.test(text)) {
      const value = dec(text.replace(',', '.')).toFixed();
      return { '.': value, ',': value };
    }
    return numberReadings(text.replace(dressing, '').replace(/^\((.*)\)$/, '-$1'));
  };
}

type Readings<Way extends string> = Record<Way, string | undefined>;

/** The ways of writing that some values prove, by making sense in no other. */
export function provenWays<Way extends string>(values: Iterable<Readings<Way>>): Set<Way> {
  const proven = new Set<Way>();
  for (const readings of values) {
    const [way, other] = (Object.keys(readings) as Way[]).filter((key) => readings[key]);
    if (way && !other) proven.add(way);
  }
  return proven;
}

export const soleOf = <Way>(ways: Set<Way>) => (ways.size === 1 ? [...ways][0] : undefined);

/** The one value that the readings allow, or that `way` picks among them. */
export function settle<Way extends string>(readings: Readings<Way>, way: () => Way | undefined) {
  const values = new Set(Object.values<string | undefined>(readings).filter(Boolean));
  const chosen = values.size > 1 ? way() : undefined;
  return { value: chosen ? readings[chosen] : soleOf(values), twoWays: values.size > 1 };
}
