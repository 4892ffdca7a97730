import { seesSalaries } from '../permissions';
import { pageOf, reasonedAction } from '../schemas/common';
import {
  award,
  awardApproval,
  awardQuery,
  heldCheckIn,
  improvementPlan,
  newAward,
  newPlan,
  planClosing,
} from '../schemas/review-outcomes';
import { endpoint } from './endpoint';

export const awardsApi = {
  list: endpoint({
    method: 'GET',
    path: '/review-awards',
    summary: 'List the raises and bonuses that reviews have proposed',
    access: seesSalaries,
    query: awardQuery,
    reply: pageOf(award),
    topics: ['reviews', 'staff'],
  }),
  propose: endpoint({
    method: 'POST',
    path: '/reviews/:id/awards',
    summary: 'Propose a raise or a bonus',
    access: 'member',
    body: newAward,
    reply: award,
  }),
  approve: endpoint({
    method: 'POST',
    path: '/review-awards/:id/approve',
    summary: 'Approve a raise or bonus, which sends it to payroll',
    access: seesSalaries,
    body: awardApproval,
    reply: award,
  }),
  decline: endpoint({
    method: 'POST',
    path: '/review-awards/:id/decline',
    summary: 'Decline or withdraw a proposal',
    access: 'member',
    body: reasonedAction,
    reply: award,
  }),
};

export const plansApi = {
  get: endpoint({
    method: 'GET',
    path: '/improvement-plans/:id',
    summary: 'One improvement plan',
    access: 'member',
    reply: improvementPlan,
    topics: ['reviews', 'staff'],
  }),
  start: endpoint({
    method: 'POST',
    path: '/reviews/:id/plan',
    summary: 'Start an improvement plan from a shared review',
    access: 'member',
    body: newPlan,
    reply: improvementPlan,
  }),
  checkIn: endpoint({
    method: 'POST',
    path: '/improvement-plans/:id/check-ins',
    summary: 'Record a check-in, on a planned date or another',
    access: 'member',
    body: heldCheckIn,
    reply: improvementPlan,
  }),
  close: endpoint({
    method: 'POST',
    path: '/improvement-plans/:id/close',
    summary: 'End a plan with its result',
    access: 'member',
    body: planClosing,
    reply: improvementPlan,
  }),
};
