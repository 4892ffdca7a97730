import type { Logger } from 'pino';
import type { Clock } from './adapters/clock';
import type { EventHub } from './adapters/events';
import type { Mailer } from './adapters/mail';
import type { Engine } from './db/engines/engine';
import type { Settings } from './settings';

/** All that the server takes from outside itself. */
export interface Services {
  settings: Settings;
  engine: Engine;
  clock: Clock;
  mail: Mailer;
  events: EventHub;
  log: Logger;
  newSignInCode: () => string;
}
