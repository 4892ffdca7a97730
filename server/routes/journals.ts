import { journalsApi } from '@erp/core/api/journals';
import { deleteDraft, draftJournal, postDraft, updateDraft } from '../domains/journals/drafts';
import { getJournal, listJournals } from '../domains/journals/read';
import { reverseManualJournal } from '../domains/journals/reverse';
import { route } from '../http/route';

export const journalRoutes = [
  route(journalsApi.list, (ctx, { query }) => listJournals(ctx, query)),
  route(journalsApi.get, (ctx, { params }) => getJournal(ctx, params.id)),
  route(journalsApi.create, (ctx, { body }) => draftJournal(ctx, body)),
  route(journalsApi.update, (ctx, { params, body }) => updateDraft(ctx, params.id, body)),
  route(journalsApi.remove, (ctx, { params }) => deleteDraft(ctx, params.id)),
  route(journalsApi.post, (ctx, { params }) => postDraft(ctx, params.id)),
  route(journalsApi.reverse, (ctx, { params, body }) => reverseManualJournal(ctx, params.id, body)),
];
