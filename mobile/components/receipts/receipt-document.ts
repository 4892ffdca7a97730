import type { Business } from '@erp/core/schemas/business';
import { currentLanguage } from '@/i18n';
import { formatFor } from '@/i18n/format';
import { receiptsText } from '@/i18n/receipts';
import { A4, html, htmlFacts, htmlTable, type PrintedDocument } from '@/services/documents';
import type { ReceiptFormat } from '@/services/preferences';
import type { Receipt } from '@/services/till/receipt';
import { referenceCode, spellReference } from './reference-code';
import { wordReceipt, type ReceiptSetting, type ReceiptWords } from './wording';

/** Two dots of a thermal printer, so that every bar comes out equally wide. */
const MODULE_MM = 0.25;
const ROLL = { fixedMm: 58, rowMm: 5.9, letterMm: 1.9, marginsMm: 10 };

const inBoth: ReceiptSetting['t'] = (key) =>
  `${receiptsText.in.en(key)} / \u2067${receiptsText.in.ar(key)}\u2069`;

const wrapLabelsNotFigures = html`<style>
  th,
  th.number {
    white-space: normal;
    overflow-wrap: normal;
  }
  .fact bdi {
    flex-shrink: 0;
    max-width: 66%;
    text-align: end;
  }
</style>`;

const facts = (rows: ReceiptWords['facts']) =>
  rows.map(
    ({ label, value, strong }) =>
      html`<div class="${strong && 'strong'}">${htmlFacts([[label, value]])}</div>`,
  );

const linesOnRoll = ({ lines }: ReceiptWords) =>
  lines.map(
    ({ name, terms, amount }) =>
      html`<div class="strong"><bdi>${name}</bdi></div>
        ${htmlFacts([[terms, amount]])}`,
  );

const linesOnPage = ({ lines }: ReceiptWords, t: ReceiptSetting['t']) =>
  htmlTable(
    [
      { label: t('item') },
      ...(['qty', 'price', 'taxRate', 'discount', 'amount'] as const).map((key) => ({
        label: t(key),
        numeric: true,
      })),
    ],
    lines.map(({ name, qty, price, taxRate, discount, amount }) => [
      name,
      qty,
      price,
      taxRate,
      discount,
      amount,
    ]),
  );

/** A page needs a length, which a roll has not: this one is a little more than the text takes. */
function rollLength(words: ReceiptWords, business: Business, width: number) {
  const rows = [
    ...[business.name, business.address, business.phone, business.receiptFooter].flatMap(
      (text) => text?.split('\n') ?? [],
    ),
    ...[...words.facts, ...words.totals, ...words.payments].map(
      ({ label, value }) => `${label}  ${value}`,
    ),
    ...words.lines.flatMap(({ name, terms, amount }) => [name, `${terms}  ${amount}`]),
    ...(words.taxes.length > 0
      ? [' ', ' ', words.taxColumns.join('   '), ...words.taxes.map(String)]
      : []),
  ];
  const printedRows = rows.reduce(
    (count, text) => count + Math.ceil((text.length * ROLL.letterMm) / (width - ROLL.marginsMm)),
    0,
  );
  return Math.ceil(ROLL.fixedMm + printedRows * ROLL.rowMm);
}

export function receiptDocument(
  receipt: Receipt,
  { business, branchName }: Pick<ReceiptSetting, 'business' | 'branchName'>,
  { paper, language: chosen = currentLanguage() }: ReceiptFormat,
): PrintedDocument {
  const language = chosen === 'both' ? currentLanguage() : chosen;
  const t = chosen === 'both' ? inBoth : receiptsText.in[chosen];
  const words = wordReceipt(receipt, {
    business,
    branchName,
    t,
    format: formatFor(business, language),
  });
  const code = referenceCode(receipt.reference);
  const roll = paper !== 'a4';
  const rule = html`<hr style="border: 0; border-top: 1px dashed; margin: 6px 0" />`;
  const half = !roll && 'width: 50%; margin-inline-start: auto';

  return {
    title: words.title,
    fileName: `${receiptsText.in[language]('receipt')} ${spellReference(receipt.reference)}`,
    business,
    language,
    roll,
    sheet: roll ? { width: paper, height: rollLength(words, business, paper) } : A4,
    body: html`${wrapLabelsNotFigures}
      <div style="${!roll && 'width: 50%'}">${facts(words.facts)}</div>
      ${roll ? [rule, linesOnRoll(words), rule] : linesOnPage(words, t)}
      <div style="${half}">
        ${facts(words.totals)} ${rule} ${facts(words.payments)}
        ${
          words.taxes.length > 0 &&
          htmlTable(
            words.taxColumns.map((label, index) => ({ label, numeric: index > 0 })),
            words.taxes,
          )
        }
      </div>
      <div class="center" style="margin-top: 12px; break-inside: avoid">
        <svg
          viewBox="0 0 ${code.width} 1"
          preserveAspectRatio="none"
          width="${code.width * MODULE_MM * (roll ? 1 : 1.5)}mm"
          height="12mm"
        >
          <path d="${code.path}" />
        </svg>
        <div dir="ltr">${spellReference(receipt.reference)}</div>
        ${business.receiptFooter?.split('\n').map((line) => html`<div><bdi>${line}</bdi></div>`)}
      </div>`,
  };
}
