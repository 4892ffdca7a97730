import { systemApi } from '@erp/core/api/system';
import type { StreamEvent } from '@erp/core/events';
import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';
import { CallFailure, hasStatus } from './api';
import { refreshProfile } from './auth';
import { checkConnection } from './connection';
import { pause } from './waiting';
import { serverAddress } from './preferences';
import { refreshQueries } from './query-client';
import { activeClient } from './sessions';

const FIRST_RETRY_MS = 500;
const LAST_RETRY_MS = 15_000;
/** The server's heartbeats come well within this, so a longer silence is a dead connection. */
const SILENCE_MS = 70_000;

type Listener = (event: StreamEvent) => void;
const listeners = new Set<Listener>();

/** Hears every event of the active member's stream. Returns the way to stop. */
export function onServerEvent(listener: Listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

// A read that fails is made again by the `catch-up` that opens the next stream.
const followAccess = () => void refreshProfile().catch(() => {});

function deliver(event: StreamEvent) {
  if (event.topic === 'catch-up' || event.topic === 'access') followAccess();
  refreshQueries(event.topic === 'catch-up' ? undefined : event.topic);
  for (const listener of listeners) listener(event);
}

async function openStream(signal: AbortSignal, token?: string) {
  const response = await fetch(`${serverAddress()}/api${systemApi.events.path}`, {
    headers: { Accept: systemApi.events.produces, Authorization: `Bearer ${token}` },
    signal,
  });
  if (response.ok && response.body) return response.body.getReader();
  throw new CallFailure(response.status, { code: 'no_stream', message: 'The stream was refused' });
}

async function readStream(connection: AbortController, onEvent: Listener) {
  const parser = createParser({ onEvent: ({ data }) => onEvent(JSON.parse(data) as StreamEvent) });
  const decoder = new TextDecoder();
  const unlessSilent = <Result>(step: Promise<Result>) => {
    const timer = setTimeout(() => connection.abort(), SILENCE_MS);
    return step.finally(() => clearTimeout(timer));
  };
  const reader = await unlessSilent(
    activeClient().withToken((token) => openStream(connection.signal, token)),
  );
  for (;;) {
    const { done, value } = await unlessSilent(reader.read());
    if (done) return;
    parser.feed(decoder.decode(value, { stream: true }));
  }
}

/** Keeps the active member's stream open, until the returned function is called. */
export function followServerEvents() {
  let stopped = false;
  let connection = new AbortController();
  let retryMs = FIRST_RETRY_MS;

  async function follow() {
    while (!stopped) {
      connection = new AbortController();
      await readStream(connection, (event) => {
        retryMs = FIRST_RETRY_MS;
        deliver(event);
      }).catch((error: unknown) => {
        if (hasStatus(error, 403)) followAccess();
        else if (!stopped) checkConnection();
      });
      // The random part keeps a shop's devices from all returning at the same instant.
      await pause(retryMs * (0.5 + Math.random()));
      retryMs = Math.min(retryMs * 2, LAST_RETRY_MS);
    }
  }

  void follow();
  return () => {
    stopped = true;
    connection.abort();
  };
}
