import { randomUUID } from 'node:crypto';
import { listExportsApi } from '@erp/core/api/exports';
import { bring, fileOf, picture } from '../support/files';

export async function tour({ owner, main: branchId }) {
  const importId = randomUUID();
  await bring(owner, 'items', ['Name,Price,Cost,Stock', 'Quince jam,4,2,6'], {
    branchId,
    importId,
  });
  await owner.get(`/imports/${importId}`);
  await bring(owner, 'customers', ['Name,Debt', 'Hill Cafe,25'], { branchId });
  await bring(owner, 'employees', ['Name,Salary', 'Night porter,900'], { branchId });

  const [item] = await owner.all('/items', { q: 'quince jam' });
  const { url } = await owner.post('/media', fileOf(await picture().png().toBuffer()));
  await owner.put(`/items/${item.id}/photo`, { url });
  await owner.get(url.replace('/api', ''));

  for (const { path } of Object.values(listExportsApi)) await owner.get(path, { branchId });
  await owner.get('/exports/archive');
}
