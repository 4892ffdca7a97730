import { reviewCyclesApi, reviewTemplatesApi } from '@erp/core/api/review-cycles';
import { awardsApi } from '@erp/core/api/review-outcomes';
import { feedbackApi, reviewsApi } from '@erp/core/api/reviews';
import { approveAward, declineAward, proposeAward } from '../domains/reviews/awards';
import { listColleagues } from '../domains/reviews/colleagues';
import { closeCycle, openCycle, remindCycle, updateCycle } from '../domains/reviews/cycles';
import {
  askForFeedback,
  getOwnFeedback,
  giveFeedback,
  listOwnFeedback,
} from '../domains/reviews/feedback';
import { getReview, getReviewFacts, listOwnReviews, listReviews } from '../domains/reviews/read';
import { listAwards } from '../domains/reviews/read-awards';
import { getCycle, getSpread, listCycles } from '../domains/reviews/read-cycles';
import { shareCycle, shareReview } from '../domains/reviews/share';
import {
  acknowledgeReview,
  adjustScore,
  reassignReview,
  reopenReview,
  skipReview,
  submitReview,
} from '../domains/reviews/steps';
import {
  createTemplate,
  getTemplate,
  listTemplates,
  updateTemplate,
} from '../domains/reviews/templates';
import {
  createReview,
  submitSelfReview,
  updateReview,
  updateSelfReview,
} from '../domains/reviews/write';
import { route, steppedRoute } from '../http/route';

export const reviewRoutes = [
  route(reviewsApi.list, (ctx, { query }) => listReviews(ctx, query)),
  route(reviewsApi.mine, (ctx, { query }) => listOwnReviews(ctx, query)),
  route(reviewsApi.get, (ctx, { params }) => getReview(ctx, params.id)),
  route(reviewsApi.facts, (ctx, { params }) => getReviewFacts(ctx, params.id)),
  route(reviewsApi.colleagues, (ctx, { params, query }) => listColleagues(ctx, params.id, query)),
  route(reviewsApi.create, (ctx, { body }) => createReview(ctx, body)),
  route(reviewsApi.update, (ctx, { params, body }) => updateReview(ctx, params.id, body)),
  route(reviewsApi.submit, (ctx, { params, body }) => submitReview(ctx, params.id, body)),
  route(reviewsApi.updateSelf, (ctx, { params, body }) => updateSelfReview(ctx, params.id, body)),
  route(reviewsApi.submitSelf, (ctx, { params, body }) => submitSelfReview(ctx, params.id, body)),
  route(reviewsApi.adjust, (ctx, { params, body }) => adjustScore(ctx, params.id, body)),
  route(reviewsApi.share, (ctx, { params, body }) => shareReview(ctx, params.id, body)),
  route(reviewsApi.acknowledge, (ctx, { params, body }) => acknowledgeReview(ctx, params.id, body)),
  route(reviewsApi.reopen, (ctx, { params, body }) => reopenReview(ctx, params.id, body.reason)),
  route(reviewsApi.reassign, (ctx, { params, body }) =>
    reassignReview(ctx, params.id, body.reviewerId),
  ),
  route(reviewsApi.skip, (ctx, { params, body }) => skipReview(ctx, params.id, body.reason)),

  route(feedbackApi.ask, (ctx, { params, body }) => askForFeedback(ctx, params.id, body)),
  route(feedbackApi.mine, (ctx, { query }) => listOwnFeedback(ctx, query)),
  route(feedbackApi.get, (ctx, { params }) => getOwnFeedback(ctx, params.id)),
  route(feedbackApi.answer, (ctx, { params, body }) => giveFeedback(ctx, params.id, body.answer)),

  route(reviewTemplatesApi.list, (ctx, { query }) => listTemplates(ctx, query)),
  route(reviewTemplatesApi.get, (ctx, { params }) => getTemplate(ctx, params.id)),
  route(reviewTemplatesApi.create, (ctx, { body }) => createTemplate(ctx, body)),
  route(reviewTemplatesApi.update, (ctx, { params, body }) => updateTemplate(ctx, params.id, body)),

  route(reviewCyclesApi.list, (ctx, { query }) => listCycles(ctx, query)),
  route(reviewCyclesApi.get, (ctx, { params }) => getCycle(ctx, params.id)),
  route(reviewCyclesApi.spread, (ctx, { params }) => getSpread(ctx, params.id)),
  route(reviewCyclesApi.create, (ctx, { body }) => openCycle(ctx, body)),
  route(reviewCyclesApi.update, (ctx, { params, body }) => updateCycle(ctx, params.id, body)),
  route(reviewCyclesApi.remind, (ctx, { params }) => remindCycle(ctx, params.id)),
  steppedRoute(reviewCyclesApi.share, (caller, { params, body }, { request }) =>
    shareCycle(caller, params.id, { path: request.path, body }),
  ),
  route(reviewCyclesApi.close, (ctx, { params }) => closeCycle(ctx, params.id)),

  route(awardsApi.list, (ctx, { query }) => listAwards(ctx, query)),
  route(awardsApi.propose, (ctx, { params, body }) => proposeAward(ctx, params.id, body)),
  route(awardsApi.approve, (ctx, { params, body }) => approveAward(ctx, params.id, body)),
  route(awardsApi.decline, (ctx, { params, body }) => declineAward(ctx, params.id, body.reason)),
];
