import { exportedLists, exportsApi, listExportsApi } from '@erp/core/api/exports';
import { exportBusiness } from '../domains/exports/archive';
import { exportList } from '../domains/exports/lists';
import { sendDownload } from '../http/download';
import { steppedRoute } from '../http/route';

export const exportRoutes = [
  ...exportedLists.map((list) =>
    steppedRoute(listExportsApi[list], async (caller, { query }, { response }) =>
      sendDownload(response, await exportList(caller, list, query)),
    ),
  ),
  steppedRoute(exportsApi.archive, (caller, _input, { response }) =>
    sendDownload(response, exportBusiness(caller)),
  ),
];
