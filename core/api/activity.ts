import { activity, activityQuery } from '../schemas/activity';
import { pageOf } from '../schemas/common';
import { endpoint } from './endpoint';

export const activityApi = {
  list: endpoint({
    method: 'GET',
    path: '/activity',
    summary: 'Who changed prices, roles and pay, and who voided or wrote off what',
    access: ['admin'],
    query: activityQuery,
    reply: pageOf(activity),
    topics: ['access', 'items'],
  }),
  get: endpoint({
    method: 'GET',
    path: '/activity/:id',
    summary: 'One line of the activity log',
    access: ['admin'],
    reply: activity,
  }),
};
