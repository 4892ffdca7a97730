import { business } from '../schemas/business';
import { action, done } from '../schemas/common';
import { endpoint } from './endpoint';

export const deletionApi = {
  request: endpoint({
    method: 'POST',
    path: '/business/deletion',
    summary: 'As an Owner, have the business purged in 30 days',
    access: ['admin'],
    body: action,
    reply: business,
  }),
  cancel: endpoint({
    method: 'DELETE',
    path: '/business/deletion',
    summary: 'As an Owner, cancel the deletion of the business',
    access: ['admin'],
    reply: business,
  }),
  deleteAccount: endpoint({
    method: 'DELETE',
    path: '/me',
    summary: "Delete the caller's account; the books keep their work, without their name",
    access: 'user',
    reply: done,
  }),
};
