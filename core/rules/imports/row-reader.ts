import { round } from '../../money';
import type { Remark } from '../../schemas/imports';
import type { ImportField } from './column-names';
import { dateReadings } from './dates';
import { settle } from './numbers';
import { remarkOn, type RemarkCode } from './remarks';
import type { Source } from './source';
import { keywords, SHEET_DIGITS, textOf, type TableRow } from './table';

export const isYes = keywords('y|yes|true|1|x|on|sí|s|verdadero|نعم|صح');
const isNo = keywords('n|no|false|0|off|falso|لا|خطأ');
const isInUse = keywords('active|activo|نشط');
const isOutOfUse = keywords('archived|draft|inactive|terminated|archivado|inactivo|مؤرشف|غير نشط');

const NO_VALUE = /^(\p{Sc}? ?[-–—]+ ?\p{Sc}?|n\/a|null|none)$/iu;
const SHEET_ERROR = /^#(N\/A|[¡¿]?[A-Z/0]+[!?])$/;
const SHORTENED = /^\d([.,]\d+)?e\+\d+$/i;
const MAX_NUMBER = '999999999999';

interface Range {
  max?: string;
  /** Leaves a negative value out with this remark, in place of refusing its row. */
  ifNegative?: RemarkCode;
}

/** Reads one row's cells as values. A blank or faulty cell gives none, and a fault is remarked on. */
export class RowReader {
  readonly remarks: Remark[] = [];

  constructor(
    readonly source: Source,
    readonly line: TableRow,
  ) {}

  remark(
    outcome: Remark['outcome'],
    code: RemarkCode,
    field?: ImportField,
    values?: Record<string, string | number>,
  ): undefined {
    const place = { row: this.line.row, column: field && this.source.titleOf(field) };
    const details = field ? { value: this.shown(field), ...values } : values;
    this.remarks.push(remarkOn(place, outcome, code, details));
  }

  get refused() {
    return this.remarks.some(({ outcome }) => outcome === 'refused');
  }

  /** The cell's text, unchecked. */
  shown(field: ImportField) {
    return textOf(this.source.cellOf(this.line, field));
  }

  text(field: ImportField, max = 200, text = this.shown(field)) {
    if (SHEET_ERROR.test(text)) return this.remark('refused', 'sheet_error', field);
    if (text.length > max) return this.remark('refused', 'too_long', field, { max });
    return text || undefined;
  }

  /** Text in a column where a dash or `n/a` stands for a blank. */
  #value(field: ImportField, max?: number) {
    const text = this.text(field, max);
    return text && !NO_VALUE.test(text) ? text : undefined;
  }

  /** A SKU, barcode or phone number, of which every digit counts. */
  code(field: ImportField, max: number) {
    const code = this.#value(field, max);
    if (!code) return undefined;
    const wasNumber = typeof this.source.cellOf(this.line, field) !== 'string';
    if (SHORTENED.test(code) || (wasNumber && code.length > SHEET_DIGITS)) {
      return this.remark('partial', 'shortened_code', field);
    }
    // A program that took the code for a number gave it decimals or groups.
    return /^(\d{4,}[.,]0+|\d{1,3}(,\d{3}){2,}(\.0+)?)$/.test(code)
      ? code.replace(/[.,]0{1,2}$|,/g, '')
      : code;
  }

  /** Rounded to `places`, since a formula's result has more than anyone meant. */
  number(field: ImportField, places: number, { max = MAX_NUMBER, ifNegative }: Range = {}) {
    const cell = this.#value(field) && this.source.cellOf(this.line, field);
    if (!cell) return undefined;
    const readings = this.source.numberReadings(cell);
    const { value, twoWays } = settle(readings, () => this.source.decimalSignOf(field));
    if (!value) return this.remark('refused', twoWays ? 'two_way_number' : 'not_a_number', field);

    const number = round(value, places);
    if (number.gte(0) && number.lte(max)) return number.abs().toFixed();
    return ifNegative && number.lt(0)
      ? this.remark('partial', ifNegative, field)
      : this.remark('refused', 'out_of_range', field, { max });
  }

  day(field: ImportField) {
    const text = this.#value(field);
    if (!text) return undefined;
    const { value, twoWays } = settle(dateReadings(text), () => this.source.dateOrderOf(field));
    return value ?? this.remark('refused', twoWays ? 'two_way_date' : 'not_a_date', field);
  }

  flag(field: ImportField) {
    const text = this.#value(field);
    if (!text) return undefined;
    return isYes(text) || (isNo(text) ? false : this.remark('refused', 'not_yes_or_no', field));
  }

  /** Whether the record is in use. A status column can say much else, which settles nothing. */
  inUse() {
    const status = this.shown('status');
    if (isYes(status) || isInUse(status)) return true;
    return isNo(status) || isOutOfUse(status) ? false : undefined;
  }

  /** From one column, or from a first and a last name. */
  personName() {
    const [given, family] = [this.shown('name') || this.shown('firstName'), this.shown('lastName')];
    const whole = ` ${given} `.includes(` ${family} `) ? given : `${given} ${family}`.trim();
    return this.text('name', 200, whole || this.shown('company'));
  }
}
