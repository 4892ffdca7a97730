import { keepsStaff, type Permission } from '../permissions';
import { importKinds, type ImportKind } from '../rules/imports/column-names';
import { importProgress, importQueryFor, importReport } from '../schemas/imports';
import { endpoint } from './endpoint';

const importOf = (kind: ImportKind, access: readonly Permission[]) =>
  endpoint({
    method: 'POST',
    path: `/${kind}/import`,
    summary: `Import ${kind} from a CSV or XLSX file, or preview that`,
    access,
    upload: true,
    query: importQueryFor(kind),
    reply: importReport,
  });

export const importsApi = {
  items: importOf('items', ['items.manage']),
  customers: importOf('customers', ['debts.collect']),
  employees: importOf('employees', keepsStaff),
  progress: endpoint({
    method: 'GET',
    path: '/imports/:id',
    summary: 'How far one of the caller’s imports has come, and its report once it is done',
    access: 'member',
    reply: importProgress,
  }),
};

export const importsAnyKind = importKinds.flatMap((kind) => importsApi[kind].access);
