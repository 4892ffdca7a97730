import { goalsApi, performanceApi, staffNotesApi } from '@erp/core/api/performance';
import { plansApi } from '@erp/core/api/review-outcomes';
import { getMetrics } from '../domains/performance/facts';
import {
  createGoal,
  getGoal,
  listGoals,
  listOwnGoals,
  updateGoal,
} from '../domains/performance/goals';
import { addNote, listNotes, removeNote } from '../domains/performance/notes';
import { getPerformance, getPlace, listTeam } from '../domains/performance/overview';
import { closePlan, getPlan, recordCheckIn, startPlan } from '../domains/performance/plans';
import { route } from '../http/route';

export const performanceRoutes = [
  route(performanceApi.place, getPlace),
  route(performanceApi.team, (ctx, { query }) => listTeam(ctx, query)),
  route(performanceApi.get, (ctx, { params }) => getPerformance(ctx, params.id)),
  route(performanceApi.metrics, (ctx, { params, query }) => getMetrics(ctx, params.id, query)),

  route(goalsApi.list, (ctx, { query }) => listGoals(ctx, query)),
  route(goalsApi.mine, (ctx, { query }) => listOwnGoals(ctx, query)),
  route(goalsApi.get, (ctx, { params }) => getGoal(ctx, params.id)),
  route(goalsApi.create, (ctx, { body }) => createGoal(ctx, body)),
  route(goalsApi.update, (ctx, { params, body }) => updateGoal(ctx, params.id, body)),

  route(staffNotesApi.list, (ctx, { query }) => listNotes(ctx, query)),
  route(staffNotesApi.create, (ctx, { body }) => addNote(ctx, body)),
  route(staffNotesApi.remove, (ctx, { params }) => removeNote(ctx, params.id)),

  route(plansApi.get, (ctx, { params }) => getPlan(ctx, params.id)),
  route(plansApi.start, (ctx, { params, body }) => startPlan(ctx, params.id, body)),
  route(plansApi.checkIn, (ctx, { params, body }) => recordCheckIn(ctx, params.id, body)),
  route(plansApi.close, (ctx, { params, body }) => closePlan(ctx, params.id, body)),
];
