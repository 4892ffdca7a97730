import { importLimits } from '@erp/core/schemas/imports';
import { invalid, tooLarge } from '../../failure';

export const notATable = () =>
  invalid(
    'file',
    'not_a_table',
    'This file is not a table: save it as CSV or XLSX, with no password',
  );

export const tableTooLarge = () => {
  const { rows, columns } = importLimits;
  return tooLarge(
    'table_too_large',
    `This table is too large: split it into files of at most ${rows} rows and ${columns} columns`,
    { field: 'file', details: { rows, columns } },
  );
};
