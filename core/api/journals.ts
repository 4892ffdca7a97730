import { action, done, pageOf } from '../schemas/common';
import {
  journal,
  journalChanges,
  journalQuery,
  journalReversal,
  newJournal,
} from '../schemas/journals';
import { endpoint } from './endpoint';

export const journalsApi = {
  list: endpoint({
    method: 'GET',
    path: '/journals',
    summary: 'List journals, newest first',
    access: ['acct.post'],
    query: journalQuery,
    reply: pageOf(journal),
    topics: ['books'],
  }),
  get: endpoint({
    method: 'GET',
    path: '/journals/:id',
    summary: 'One journal',
    access: ['acct.post'],
    reply: journal,
    topics: ['books'],
  }),
  create: endpoint({
    method: 'POST',
    path: '/journals',
    summary: 'Draft a journal, which may be uneven',
    access: ['acct.post'],
    body: newJournal,
    reply: journal,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/journals/:id',
    summary: 'Change a draft journal',
    access: ['acct.post'],
    body: journalChanges,
    reply: journal,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/journals/:id',
    summary: 'Delete a draft journal',
    access: ['acct.post'],
    reply: done,
  }),
  post: endpoint({
    method: 'POST',
    path: '/journals/:id/post',
    summary: 'Post a draft that balances',
    access: ['acct.post'],
    body: action,
    reply: journal,
  }),
  reverse: endpoint({
    method: 'POST',
    path: '/journals/:id/reverse',
    summary: 'Reverse a manual journal, and return the reversal',
    access: ['acct.post'],
    body: journalReversal,
    reply: journal,
  }),
};
