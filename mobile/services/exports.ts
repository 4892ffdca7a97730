import { exportsApi, listExportsApi, type ExportedList } from '@erp/core/api/exports';
import type { Endpoint } from '@erp/core/api/endpoint';
import { exportTypes, type ExportQuery } from '@erp/core/schemas/exports';
import { shareFile } from '@/platform/share';
import { send } from './api';
import { currentFormat } from './current-format';
import { FILE_TIMEOUT_MS } from './uploads';

async function download(
  endpoint: Endpoint,
  name: string,
  type: keyof typeof exportTypes,
  query?: object,
) {
  const request = { query, responseType: 'arraybuffer', timeoutMs: FILE_TIMEOUT_MS } as const;
  const bytes = new Uint8Array((await send(endpoint, request)) as ArrayBuffer);
  await shareFile(`${name}-${currentFormat().today()}.${type}`, bytes, exportTypes[type]);
}

export const exportList = (list: ExportedList, query: ExportQuery) =>
  download(listExportsApi[list], list, query.format, query);

export const exportBusiness = () => download(exportsApi.archive, 'business', 'zip');
