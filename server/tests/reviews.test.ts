import { beforeEach, describe } from 'vitest';
import { cycleTests } from './reviews/cycles';
import { draftTests } from './reviews/drafts';
import { factTests } from './reviews/facts';
import { outcomeTests } from './reviews/outcomes';
import { visibilityTests } from './reviews/visibility';
import { writingTests } from './reviews/writing';
import { openShop, useServer } from './support';
import { hireTeam } from './support/review-team';

const server = useServer();

// Each test is given a new shop and its team.
beforeEach(async (context) => {
  server.clock.set('2026-04-10T09:00:00Z');
  const shop = await openShop(server);
  Object.assign(context, { server, shop, ...(await hireTeam(shop)) });
});

describe('writing a review', writingTests);
describe('drafts', draftTests);
describe('who sees what', visibilityTests);
describe('cycles', cycleTests);
describe('facts, goals and views', factTests);
describe('outcomes', outcomeTests);
