import { openEventHub } from '@erp/server/adapters/events';
import { createApp } from '@erp/server/app';
import type { Engine } from '@erp/server/db/engines/engine';
import type { Services } from '@erp/server/services';
import { readSettings } from '@erp/server/settings';
import express from 'express';
import { pino } from 'pino';
import { entrance } from './entrance/page';
import { SIGN_IN_CODE } from './people';

const sendNothing = () => Promise.resolve();

/** The real app, with a clock that can be set back, one sign-in code for all, and the entrance. */
export async function openDemo(engine: Engine) {
  const log = pino({ level: 'warn' });
  let behind = 0;
  const services: Services = {
    settings: readSettings({ BACKUP_DAILY: 'off' }),
    engine,
    log,
    clock: { now: () => new Date(Date.now() - behind) },
    mail: { send: sendNothing, sendSignInCode: sendNothing },
    events: await openEventHub(engine, log),
    newSignInCode: () => SIGN_IN_CODE,
  };
  return {
    services,
    app: express().use('/demo', entrance).use(createApp(services)),
    setClock: (instant: number) => void (behind = Math.max(0, Date.now() - instant)),
  };
}

export type Demo = Awaited<ReturnType<typeof openDemo>>;
