import { setsLevels, watchesStock } from '../permissions';
import { pageOf } from '../schemas/common';
import {
  acceptedSuggestions,
  bulkPolicyChanges,
  changedCount,
  outlook,
  outlookQuery,
  policy,
  policyChanges,
  standing,
  standingQuery,
} from '../schemas/outlook';
import { endpoint } from './endpoint';

export const outlookApi = {
  list: endpoint({
    method: 'GET',
    path: '/stock/outlook',
    summary: 'Demand, days of cover and a suggested reorder level, by item and branch',
    access: watchesStock,
    query: outlookQuery,
    reply: pageOf(outlook),
    topics: ['items'],
  }),
  standing: endpoint({
    method: 'GET',
    path: '/items/:id/standing',
    summary: 'Why an item has an alert in a branch or has none, and the remedies',
    access: watchesStock,
    query: standingQuery,
    reply: standing,
    topics: ['stock', 'items', 'alerts', 'orders'],
  }),
  setPolicy: endpoint({
    method: 'PUT',
    path: '/stock/policy',
    summary: "Set a branch's own levels for an item",
    access: setsLevels,
    body: policyChanges,
    reply: policy,
  }),
  setPolicies: endpoint({
    method: 'PUT',
    path: '/stock/policies',
    summary: 'Set levels and supply terms for a category, a supplier or every item',
    access: setsLevels,
    body: bulkPolicyChanges,
    reply: changedCount,
  }),
  acceptSuggestions: endpoint({
    method: 'PUT',
    path: '/stock/suggestions',
    summary: "Make suggested levels the branches' own",
    access: setsLevels,
    body: acceptedSuggestions,
    reply: changedCount,
  }),
};
