import { DONE } from '@erp/core/schemas/common';
import type { NewStaffNote, PersonQuery } from '@erp/core/schemas/performance';
import { eq, getTableColumns } from 'drizzle-orm';
import { staffNotes } from '../../db/schema';
import { noAccess } from '../../failure';
import type { Context } from '../shared/context';
import { listPage } from '../shared/paging';
import { byId, findRow, nameOfUser, own } from '../shared/rows';
import { announceAbout, findFollowed } from './people';

export async function listNotes(ctx: Context, query: PersonQuery) {
  const { id } = await findFollowed(ctx, query.employeeId, 'employeeId');
  return listPage(
    ctx.db
      .select({ ...getTableColumns(staffNotes), byName: nameOfUser(ctx, staffNotes.by) })
      .from(staffNotes),
    {
      where: own(ctx, staffNotes, eq(staffNotes.employeeId, id)),
      by: { at: staffNotes.at, id: staffNotes.id },
      descending: true,
    },
    query,
  );
}

export async function addNote(ctx: Context, input: NewStaffNote) {
  const person = await findFollowed(ctx, input.employeeId, 'employeeId');
  const note = { ...input, at: ctx.now, by: ctx.member.userId };
  ctx.stage.insert(staffNotes, [note]);
  announceAbout(ctx, person, 'private');
  return { ...note, byName: ctx.member.name };
}

export async function removeNote(ctx: Context, id: string) {
  const note = await findRow(ctx, staffNotes, id, 'Note');
  const person = await findFollowed(ctx, note.employeeId);
  if (note.by !== ctx.member.userId) throw noAccess();
  await ctx.db.delete(staffNotes).where(byId(ctx, staffNotes, id));
  announceAbout(ctx, person, 'private');
  return DONE;
}
