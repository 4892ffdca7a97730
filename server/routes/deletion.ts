import { deletionApi } from '@erp/core/api/deletion';
import { deleteAccount } from '../domains/deletion/account';
import { cancelDeletion, requestDeletion } from '../domains/deletion/request';
import { route, userRoute } from '../http/route';

export const deletionRoutes = [
  route(deletionApi.request, requestDeletion),
  route(deletionApi.cancel, cancelDeletion),
  userRoute(deletionApi.deleteAccount, (services, { userId }) => deleteAccount(services, userId)),
];
