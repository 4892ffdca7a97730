export function hasGtinCheckDigit(code: string): boolean {
  if (!/^(\d{8}|\d{12,14})$/.test(code)) return false;
  const weighted = [...code].reverse().map((digit, place) => Number(digit) * (place % 2 ? 3 : 1));
  return weighted.reduce((total, value) => total + value) % 10 === 0;
}

/** The UPC-A code that a UPC-E code abbreviates. Its seventh digit says where the zeros were. */
function expandUpcE(code: string): string {
  const mode = code.charAt(6);
  const check = code.charAt(7);
  if (mode <= '2') return `${code.slice(0, 3)}${mode}0000${code.slice(3, 6)}${check}`;
  if (mode === '3') return `${code.slice(0, 4)}00000${code.slice(4, 6)}${check}`;
  if (mode === '4') return `${code.slice(0, 5)}00000${code.slice(5, 6)}${check}`;
  return `${code.slice(0, 6)}0000${mode}${check}`;
}

/**
 * The form in which barcodes are compared. Phones report one label in different lengths, so a
 * valid GTIN becomes its 14 digits; any other code stays as it is.
 */
export function barcodeKey(code: string): string {
  const readings = /^0\d{7}$/.test(code) ? [expandUpcE(code), code] : [code];
  return readings.find(hasGtinCheckDigit)?.padStart(14, '0') ?? code;
}
