import { importsApi } from '@erp/core/api/imports';
import { importLimits } from '@erp/core/schemas/imports';
import { customerImporter } from '../domains/imports/customers';
import { employeeImporter } from '../domains/imports/employees';
import type { Importer } from '../domains/imports/importer';
import { itemImporter } from '../domains/imports/items';
import { getProgress } from '../domains/imports/progress';
import { importFile } from '../domains/imports/run';
import { route, steppedRoute } from '../http/route';
import { withUpload } from '../http/upload';

const importRoute = <Values>(importer: Importer<Values>) =>
  steppedRoute(importsApi[importer.kind], (caller, { query }, exchange) =>
    withUpload(exchange, importLimits, (path) => importFile(caller, importer, path, query)),
  );

export const importRoutes = [
  importRoute(itemImporter),
  importRoute(customerImporter),
  importRoute(employeeImporter),
  route(importsApi.progress, (ctx, { params }) => getProgress(ctx, params.id)),
];
