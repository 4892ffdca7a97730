/** What an import can say about a row. The app shows the same texts, and translates them. */
export const remarkTexts = {
  no_name_column: 'No column is known to hold the names: choose it, or call it "Name"',
  no_price_column: 'No column is known to hold the prices: choose it, or call it "Price"',
  no_name: 'The name is missing',
  no_price: 'The price is missing: give one, or "variable" to ask for it at the till',
  no_salary: 'The salary is missing',
  no_branch: 'Choose a branch, or name one in a "Branch" column',
  unknown_branch: '"{{value}}" is not one of your open branches',
  extra_cells: 'The row has more cells than the header: put quotes around a cell with a separator',
  sheet_error: 'The cell holds the spreadsheet error {{value}}',
  too_long: 'This is longer than {{max}} characters',
  not_a_number: '"{{value}}" is not a number',
  out_of_range: '{{value}} is not between 0 and {{max}}',
  two_way_number:
    'The sign in "{{value}}" could mark thousands or decimals: choose the decimal sign',
  two_way_rate: '{{value}} could mean {{value}}% or {{percent}}%: write it with a % sign',
  not_a_date: '"{{value}}" is not a date',
  two_way_date: '"{{value}}" could begin with the day or the month: choose the date order',
  not_yes_or_no: '"{{value}}" is neither yes nor no',
  shortened_code: 'A spreadsheet shortened this code to {{value}}, so it was left out',
  repeated_sku: 'Row {{first}} has the same SKU',
  repeated_customer: 'Row {{first}} has the same name and phone: put the whole debt on one row',
  barcode_taken: 'The barcode {{value}} stays with {{name}}, so this item goes without it',
  negative_stock: 'The stock is {{value}}, so none was brought in',
  negative_debt: 'The balance is {{value}}, so no debt was brought in',
  has_stock: 'The item has stock, so it stays tracked',
  needs_branch: 'This column was left out: choose a branch and import the file again',
  needs_permission: 'This column was left out: your role does not allow it',
  leaves_before_hire: 'The last day is before the hire date',
  own_salary: 'Only the Owner can change their own salary, dates or status',
  nothing_to_import: 'The row holds nothing to import',
  total_row: 'The row is a total',
  repeated_header: 'The row repeats the header',
  rival_column: 'This column was read, and not "{{other}}"',
  guessed_encoding:
    'The text was read as {{encoding}}: if names look wrong, choose another encoding',
  other_sheet: 'The sheet "{{name}}" was not read',
  untracked_stock: 'The item is untracked, so its stock was left out',
  stock_kept: 'The item already has stock moves here, so its stock stays at {{kept}}',
  cost_kept: 'The item already has stock moves, so its cost stays at {{kept}}',
  debt_kept: 'The customer already has credit sales, so their balance stays at {{kept}}',
};

export type RemarkCode = keyof typeof remarkTexts;
export const remarkCodes = Object.keys(remarkTexts) as RemarkCode[];

const MAX_QUOTED = 100;

export function remarkOn<Outcome extends string>(
  { row, column = null }: { row: number; column?: string | null },
  outcome: Outcome,
  code: RemarkCode,
  values: Record<string, string | number> = {},
) {
  const details = Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, String(value).slice(0, MAX_QUOTED)]),
  );
  const message = remarkTexts[code].replace(/{{(\w+)}}/g, (_, name: string) => details[name] ?? '');
  return { row, column, outcome, code, message, details };
}
