import JsBarcode from 'jsbarcode';

const QUIET_MODULES = 10;

/** A reference as Code 128, which laser scanners read too: an SVG path one unit high. */
export function referenceCode(reference: string) {
  const drawn: { encodings?: { data: string }[] } = {};
  JsBarcode(drawn, reference, { format: 'CODE128B' });
  const modules = drawn.encodings?.map(({ data }) => data).join('') ?? '';
  const bars = [...modules.matchAll(/1+/g)].map(
    ({ 0: bar, index }) => `M${index + QUIET_MODULES} 0h${bar.length}v1h-${bar.length}z`,
  );
  return { path: bars.join(''), width: modules.length + 2 * QUIET_MODULES };
}

/** In two halves, which are easier to read out and type. */
export const spellReference = (reference: string) =>
  `${reference.slice(0, 4)}-${reference.slice(4)}`;
