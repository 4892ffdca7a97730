import { importsApi } from '@erp/core/api/imports';
import type { ImportField, ImportKind } from '@erp/core/rules/imports/column-names';
import type { ImportProgress, ImportQuery, ImportReport } from '@erp/core/schemas/imports';
import { v4 as newId } from 'uuid';
import { CallFailure, call, hasCode, hasStatus, isUnreachable } from './api';
import { pause } from './waiting';
import { uploadOf, type LocalFile } from './uploads';

const POLL_MS = 700;

/** What the user has said about how the file is to be read. */
export interface Reading extends Omit<ImportQuery, 'dryRun' | 'importId' | 'branchId' | 'mapping'> {
  mapping?: Partial<Record<ImportField, number | null>>;
}

export interface ImportRequest {
  kind: ImportKind;
  file: LocalFile & { name: string };
  branchId: string | undefined;
  reading: Reading;
}

function sendFile(
  { kind, file, branchId, reading }: ImportRequest,
  query: { dryRun: true } | { importId: string },
) {
  const pairs = Object.entries(reading.mapping ?? {}).map(([field, at]) => `${field}:${at ?? ''}`);
  return call(importsApi[kind], {
    ...uploadOf(file),
    query: { ...reading, ...query, branchId, mapping: pairs.join() || undefined },
  });
}

export const previewImport = (request: ImportRequest) => sendFile(request, { dryRun: true });

const isLostReply = (error: unknown) => isUnreachable(error) || hasCode(error, 'bad_reply');

/**
 * The server goes on with an import when the phone locks or a proxy gives up on the call, so a
 * lost reply is not a failure: the report then comes with the progress.
 */
export async function runImport(request: ImportRequest, onProgress: (now: ImportProgress) => void) {
  const id = newId();
  const answer: { report?: ImportReport; error?: Error } = {};
  const sent = sendFile(request, { importId: id }).then(
    (report) => (answer.report = report),
    (error: Error) => (answer.error = error),
  );

  for (;;) {
    await Promise.race([pause(POLL_MS), ...(answer.error ? [] : [sent])]);
    const { report, error } = answer;
    if (report) return report;
    if (error && !isLostReply(error)) throw error;

    const progress = await call(importsApi.progress, { params: { id } }).catch((refusal: Error) => {
      if (error && !isLostReply(refusal)) throw hasStatus(refusal, 404) ? error : refusal;
    });
    if (!progress) continue;
    if (progress.report) return progress.report;
    if (error && progress.status === 'stopped') {
      throw new CallFailure(503, { code: 'import_stopped', message: 'The import stopped' });
    }
    onProgress(progress);
  }
}
