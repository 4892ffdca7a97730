import { colors } from '../constants/tokens';
import { currentLanguage, directionOf, type Language } from '../i18n';

/** Markup that is safe to print. Only the `html` tag makes it. */
class Html {
  readonly markup: string;
  constructor(markup: string) {
    this.markup = markup;
  }
}
export type { Html };

export type HtmlPart = Html | string | number | false | null | undefined | readonly HtmlPart[];

function toMarkup(part: HtmlPart): string {
  if (part instanceof Html) return part.markup;
  if (!part && part !== 0) return '';
  if (typeof part === 'object') return part.map(toMarkup).join('');
  return String(part).replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

/** Escapes every value put into it, so that users' text stays text. */
export const html = (markup: TemplateStringsArray, ...parts: HtmlPart[]) =>
  new Html(markup.map((piece, index) => piece + toMarkup(parts[index])).join(''));

export interface Column {
  label: string;
  numeric?: boolean;
}

/** Plain text runs in its own direction. Markup, which may mix scripts, follows the page's. */
const ownDirection = (cell: HtmlPart) => (cell instanceof Html ? cell : html`<bdi>${cell}</bdi>`);

export function htmlTable(columns: Column[], rows: HtmlPart[][], totals: HtmlPart[][] = []) {
  const kind = (index: number) => columns[index]?.numeric && 'number';
  const line = (cells: HtmlPart[]) =>
    html`<tr>
      ${cells.map((cell, index) => html`<td class="${kind(index)}">${ownDirection(cell)}</td>`)}
    </tr>`;
  return html`<table>
    <thead>
      <tr>
        ${columns.map(({ label }, index) => html`<th class="${kind(index)}">${label}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(line)}
    </tbody>
    <tbody class="strong">
      ${totals.map(line)}
    </tbody>
  </table>`;
}

/** Labels beside their values. A fact without a value is left out. */
export const htmlFacts = (facts: [label: string, value: HtmlPart][]) =>
  html`${facts.map(([label, value]) => toMarkup(value) && html`<div class="fact"><span>${label}</span><bdi>${value}</bdi></div>`)}`;

export const A4 = { width: 210, height: 297 };
export const PAGE_MARGIN_MM = 14;

const styleSheet = new Html(`<style>
  @page { margin: ${PAGE_MARGIN_MM}mm; }
  @page roll { margin: 3mm; }
  body { margin: 0; color: ${colors.text}; font: 13px/1.5 system-ui, sans-serif; overflow-wrap: anywhere; }
  header { margin-bottom: 16px; padding-bottom: 10px; border-bottom: 2px solid ${colors.brand}; }
  h1 { margin: 0; font-size: 20px; }
  h2 { margin: 18px 0 4px; font-size: 15px; }
  main { margin-top: 12px; }
  table { width: 100%; margin: 10px 0; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 5px 4px; border-bottom: 1px solid ${colors.border}; text-align: start; vertical-align: top; }
  th, .muted { color: ${colors.muted}; font-size: 12px; }
  .number { text-align: end; white-space: nowrap; font-variant-numeric: tabular-nums; }
  th.number, td.number { text-align: right; }
  .strong { font-weight: 700; }
  .center { text-align: center; }
  .fact { display: flex; justify-content: space-between; gap: 16px; padding: 2px 0; }
  body:not(.roll) .fact { padding: 4px; border-bottom: 1px dotted ${colors.inputBorder}; }
  .roll { page: roll; max-width: 74mm; margin: auto; font-size: 12px; }
  .roll, .roll * { color: black; }
  .roll header, .roll hgroup { text-align: center; border-color: black; }
  .roll h1 { font-size: 15px; }
</style>`);

export interface PrintedDocument {
  title: string;
  /** The name of the PDF; by default the title. */
  fileName?: string;
  /** By default the app's. */
  language?: Language;
  subtitle?: string;
  business: { name: string; address?: string | null; phone?: string | null };
  body: Html;
  /** A narrow receipt roll in place of a page. */
  roll?: boolean;
  /** The paper in millimetres; by default A4 on a phone, and the printer's own in a browser. */
  sheet?: { width: number; height: number };
}

/** A roll printer leaves this much of its paper's width blank. */
const ROLL_EDGES_MM = 10;

const sheetStyle = ({ width, height }: NonNullable<PrintedDocument['sheet']>) =>
  new Html(`<style>
  @page { size: ${width}mm ${height}mm; }
  .roll { max-width: ${width - ROLL_EDGES_MM}mm; }
</style>`);

/** The page that every receipt, payslip and report is printed on. */
export function layOutDocument(printed: PrintedDocument) {
  const { title, subtitle, business, body, roll, sheet, language = currentLanguage() } = printed;
  return html`<!doctype html>
    <html lang="${language}" dir="${directionOf(language)}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${styleSheet} ${sheet && sheetStyle(sheet)}
      </head>
      <body class="${roll && 'roll'}">
        <header>
          <div class="strong"><bdi>${business.name}</bdi></div>
          ${[business.address, business.phone].map((line) => line && html`<div class="muted"><bdi>${line}</bdi></div>`)}
        </header>
        <hgroup>
          <h1>${title}</h1>
          <div class="muted">${subtitle}</div>
        </hgroup>
        <main>${body}</main>
      </body>
    </html>`.markup;
}
