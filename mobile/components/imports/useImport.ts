import type { ImportProgress, ImportReport } from '@erp/core/schemas/imports';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { previewImport, runImport, type ImportRequest } from '@/services/imports';

/** One file, from its previews to its report. What is imported is what was last previewed. */
export function useImport() {
  // Stays while a changed request is on its way or refused, so that the change can be undone.
  const [preview, setPreview] = useState<ImportReport>();
  const [progress, setProgress] = useState<ImportProgress>();
  const checking = useMutation({ mutationFn: previewImport });
  const running = useMutation({ mutationFn: (it: ImportRequest) => runImport(it, setProgress) });
  const request = checking.variables;

  return {
    request,
    preview,
    report: running.data,
    error: running.error ?? checking.error,
    wasCutOff: running.isError,
    isChecking: checking.isPending,
    isChecked: checking.isSuccess,
    progress: running.isPending ? (progress ?? { done: 0, total: 0 }) : undefined,

    check(next: ImportRequest) {
      if (next.file !== request?.file) setPreview(undefined);
      running.reset();
      checking.mutate(next, { onSuccess: setPreview });
    },
    start() {
      setProgress(undefined);
      if (request) running.mutate(request);
    },
    clear() {
      setPreview(undefined);
      checking.reset();
      running.reset();
    },
  };
}

export type ImportState = ReturnType<typeof useImport>;
