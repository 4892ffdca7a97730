import { DONE } from '@erp/core/schemas/common';
import { unavailable } from '../../failure';
import type { Services } from '../../services';

export async function checkHealth({ engine }: Services) {
  await engine.pool.query('select 1').catch(() => {
    throw unavailable('database_down', 'The database cannot be reached');
  });
  return DONE;
}
