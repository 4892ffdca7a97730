import { done, pageOf, pageQuery } from '../schemas/common';
import { device } from '../schemas/devices';
import { endpoint } from './endpoint';

export const devicesApi = {
  list: endpoint({
    method: 'GET',
    path: '/devices',
    summary: "List the caller's signed-in devices; for an Owner, the staff's too",
    access: 'member',
    query: pageQuery,
    reply: pageOf(device),
    topics: ['access'],
  }),
  get: endpoint({
    method: 'GET',
    path: '/devices/:id',
    summary: 'One signed-in device',
    access: 'member',
    reply: device,
    topics: ['access'],
  }),
  signOut: endpoint({
    method: 'DELETE',
    path: '/devices/:id',
    summary: 'Sign a device out',
    access: 'member',
    reply: done,
  }),
};
