import { action, pageOf } from '../schemas/common';
import {
  cycleSpread,
  newReviewCycle,
  reviewCycle,
  reviewCycleChanges,
  reviewCycleQuery,
} from '../schemas/review-cycles';
import {
  newReviewTemplate,
  reviewTemplate,
  reviewTemplateChanges,
  reviewTemplateQuery,
} from '../schemas/review-templates';
import { endpoint } from './endpoint';

export const reviewTemplatesApi = {
  list: endpoint({
    method: 'GET',
    path: '/review-templates',
    summary: 'List review templates',
    access: 'member',
    query: reviewTemplateQuery,
    reply: pageOf(reviewTemplate),
    topics: ['reviews'],
  }),
  get: endpoint({
    method: 'GET',
    path: '/review-templates/:id',
    summary: 'One review template',
    access: 'member',
    reply: reviewTemplate,
    topics: ['reviews'],
  }),
  create: endpoint({
    method: 'POST',
    path: '/review-templates',
    summary: 'Create a review template',
    access: ['hr.review'],
    body: newReviewTemplate,
    reply: reviewTemplate,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/review-templates/:id',
    summary: 'Change or archive a template; reviews keep their copy',
    access: ['hr.review'],
    body: reviewTemplateChanges,
    reply: reviewTemplate,
  }),
};

export const reviewCyclesApi = {
  list: endpoint({
    method: 'GET',
    path: '/review-cycles',
    summary: 'List review cycles, newest first',
    access: ['hr.review'],
    query: reviewCycleQuery,
    reply: pageOf(reviewCycle),
    topics: ['reviews'],
  }),
  get: endpoint({
    method: 'GET',
    path: '/review-cycles/:id',
    summary: 'One cycle, with its progress',
    access: ['hr.review'],
    reply: reviewCycle,
    topics: ['reviews'],
  }),
  spread: endpoint({
    method: 'GET',
    path: '/review-cycles/:id/spread',
    summary: 'The spread of its scores, by reviewer and branch',
    access: ['hr.review'],
    reply: cycleSpread,
    topics: ['reviews'],
  }),
  create: endpoint({
    method: 'POST',
    path: '/review-cycles',
    summary: 'Open a cycle, with a review for each employee',
    access: ['hr.review'],
    body: newReviewCycle,
    reply: reviewCycle,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/review-cycles/:id',
    summary: 'Change its due date, or whether it repeats',
    access: ['hr.review'],
    body: reviewCycleChanges,
    reply: reviewCycle,
  }),
  remind: endpoint({
    method: 'POST',
    path: '/review-cycles/:id/remind',
    summary: 'Remind everyone whose part is still due',
    access: ['hr.review'],
    body: action,
    reply: reviewCycle,
  }),
  share: endpoint({
    method: 'POST',
    path: '/review-cycles/:id/share',
    summary: 'Share its finished reviews',
    access: ['hr.review'],
    body: action,
    reply: reviewCycle,
  }),
  close: endpoint({
    method: 'POST',
    path: '/review-cycles/:id/close',
    summary: 'Close a cycle, skipping the reviews that nobody began',
    access: ['hr.review'],
    body: action,
    reply: reviewCycle,
  }),
};
