import { z } from 'zod';
import { done } from '../schemas/common';
import { endpoint } from './endpoint';

export const systemApi = {
  health: endpoint({
    method: 'GET',
    path: '/health',
    summary: 'Whether the server can take calls',
    access: 'public',
    reply: done,
  }),
  events: endpoint({
    method: 'GET',
    path: '/events',
    summary: 'A stream of the changes that the caller may know of',
    access: 'member',
    reply: z.void(),
    produces: 'text/event-stream',
  }),
};
