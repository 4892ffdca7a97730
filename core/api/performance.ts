import { done, pageOf, pageQuery } from '../schemas/common';
import {
  goal,
  goalChanges,
  metrics,
  metricsQuery,
  newGoal,
  newStaffNote,
  performance,
  personQuery,
  reviewPlace,
  staffNote,
  teamMember,
  teamQuery,
} from '../schemas/performance';
import { endpoint } from './endpoint';

export const performanceApi = {
  place: endpoint({
    method: 'GET',
    path: '/me/performance',
    summary: "The caller's own employee id, and whether they review anyone",
    access: 'member',
    reply: reviewPlace,
    topics: ['reviews', 'staff'],
  }),
  team: endpoint({
    method: 'GET',
    path: '/review-team',
    summary: 'List the people whom the caller reviews, with their latest scores',
    access: 'member',
    query: teamQuery,
    reply: pageOf(teamMember),
    topics: ['reviews', 'staff'],
  }),
  get: endpoint({
    method: 'GET',
    path: '/employees/:id/performance',
    summary: "A person's trend, and their strong and weak criteria",
    access: 'member',
    reply: performance,
    topics: ['reviews', 'staff'],
  }),
  metrics: endpoint({
    method: 'GET',
    path: '/employees/:id/metrics',
    summary: "A person's sales, cash-ups and attendance over a range of days",
    access: 'member',
    query: metricsQuery,
    reply: metrics,
    topics: ['staff'],
  }),
};

export const goalsApi = {
  list: endpoint({
    method: 'GET',
    path: '/goals',
    summary: "List a person's goals",
    access: 'member',
    query: personQuery,
    reply: pageOf(goal),
    topics: ['reviews', 'staff'],
  }),
  mine: endpoint({
    method: 'GET',
    path: '/me/goals',
    summary: "The caller's own goals",
    access: 'member',
    query: pageQuery,
    reply: pageOf(goal),
    topics: ['reviews', 'staff'],
  }),
  get: endpoint({
    method: 'GET',
    path: '/goals/:id',
    summary: 'One goal',
    access: 'member',
    reply: goal,
    topics: ['reviews', 'staff'],
  }),
  create: endpoint({
    method: 'POST',
    path: '/goals',
    summary: 'Set a goal',
    access: 'member',
    body: newGoal,
    reply: goal,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/goals/:id',
    summary: 'Change or drop a goal, or record its progress',
    access: 'member',
    body: goalChanges,
    reply: goal,
  }),
};

export const staffNotesApi = {
  list: endpoint({
    method: 'GET',
    path: '/staff-notes',
    summary: 'List the praise and concerns noted about a person, newest first',
    access: 'member',
    query: personQuery,
    reply: pageOf(staffNote),
    topics: ['reviews'],
  }),
  create: endpoint({
    method: 'POST',
    path: '/staff-notes',
    summary: 'Note praise or a concern',
    access: 'member',
    body: newStaffNote,
    reply: staffNote,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/staff-notes/:id',
    summary: "Delete one's own note",
    access: 'member',
    reply: done,
  }),
};
