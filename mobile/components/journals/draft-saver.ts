import { journalsApi } from '@erp/core/api/journals';
import type { NewJournal } from '@erp/core/schemas/journals';
import { v4 as newId } from 'uuid';
import { call, hasCode } from '@/services/api';

/** Keeps an editor to one draft, however often saving or posting it has to be tried. */
export function draftSaver(existingId?: string) {
  let exists = existingId !== undefined;
  let lastSaved: string | undefined;

  /** False if an earlier try, whose reply was lost, has already made it with other lines. */
  async function create(body: NewJournal) {
    try {
      await call(journalsApi.create, { body });
      return true;
    } catch (error) {
      if (hasCode(error, 'id_reused')) return false;
      throw error;
    }
  }

  return {
    id: existingId ?? newId(),
    async save(journal: NewJournal) {
      const { id, ...body } = journal;
      if (JSON.stringify(body) === lastSaved) return;
      lastSaved = undefined;
      const created = !exists && (await create(journal));
      exists = true;
      if (!created) await call(journalsApi.update, { params: { id }, body });
      lastSaved = JSON.stringify(body);
    },
  };
}
