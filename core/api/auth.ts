import { z } from 'zod';
import {
  codeAnswer,
  codeRequest,
  profile,
  refreshRequest,
  signedIn,
  tokens,
} from '../schemas/auth';
import { done, id, requiredText } from '../schemas/common';
import { endpoint } from './endpoint';

export const authApi = {
  sendCode: endpoint({
    method: 'POST',
    path: '/auth/code',
    summary: 'Send a one-time code to an email address',
    access: 'public',
    body: codeRequest,
    reply: done,
  }),
  verify: endpoint({
    method: 'POST',
    path: '/auth/verify',
    summary: 'Sign in with a code',
    access: 'public',
    body: codeAnswer,
    reply: signedIn,
  }),
  refresh: endpoint({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    access: 'public',
    body: refreshRequest,
    reply: tokens,
  }),
  signOut: endpoint({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this session',
    access: 'user',
    reply: done,
  }),
  switchBusiness: endpoint({
    method: 'POST',
    path: '/auth/switch',
    summary: "Move this session to another of the caller's businesses, accepting its invite",
    access: 'user',
    body: z.strictObject({ businessId: id }),
    reply: profile,
  }),
};

export const meApi = {
  get: endpoint({
    method: 'GET',
    path: '/me',
    summary: 'The caller, their business, permissions and branches',
    access: 'user',
    reply: profile,
    topics: ['access'],
  }),
  rename: endpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Change the name by which the business knows the caller',
    access: 'member',
    body: z.strictObject({ name: requiredText() }),
    reply: done,
  }),
  leave: endpoint({
    method: 'DELETE',
    path: '/me/membership',
    summary: 'Leave the business',
    access: 'member',
    reply: done,
  }),
};
