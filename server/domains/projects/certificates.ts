import { dec } from '@erp/core/money';
import { certificateAmounts } from '@erp/core/rules/certificates';
import { credit, debit } from '@erp/core/rules/postings';
import { DONE } from '@erp/core/schemas/common';
import type {
  Certificate,
  CertificateChanges,
  CertificateQuery,
  Collection,
  NewCertificate,
} from '@erp/core/schemas/projects';
import { eq, getTableColumns } from 'drizzle-orm';
import { boqLines, certificates, projects } from '../../db/schema';
import { invalid, notFound, refused } from '../../failure';
import { postJournal } from '../journals/post';
import type { Context } from '../shared/context';
import { listPage } from '../shared/paging';
import { byId, findRow, ifGiven, indexBy, own } from '../shared/rows';
import { holdActiveProject, holdProject } from './projects';
import { billingOf } from './totals';

export function listCertificates(ctx: Context, query: CertificateQuery) {
  const { lines, ...head } = getTableColumns(certificates);
  const where = own(ctx, certificates, ifGiven(certificates.projectId, query.projectId));
  return listPage(
    ctx.db.select({ ...head, ...(!query.brief && { lines }) }).from(certificates),
    { where, by: { projectId: head.projectId, number: head.number }, descending: true },
    query,
  );
}

export async function getCertificate(ctx: Context, id: string): Promise<Certificate> {
  const certificate = await findRow(ctx, certificates, id, 'Certificate');
  const { name, clientName } = await findRow(ctx, projects, certificate.projectId, 'Project');
  return { ...certificate, projectName: name, clientName };
}

const wholeBoq = (ctx: Context, projectId: string) =>
  ctx.db
    .select()
    .from(boqLines)
    .where(own(ctx, boqLines, eq(boqLines.projectId, projectId)))
    .orderBy(boqLines.position);

async function progressLines(ctx: Context, { projectId, lines: given }: NewCertificate) {
  const lines = (await wholeBoq(ctx, projectId)).map(
    ({ id, description, unit, qty, rate, certifiedPercent }) => ({
      boqLineId: id,
      description,
      unit,
      qty,
      rate,
      previousPercent: certifiedPercent,
      cumPercent: certifiedPercent,
    }),
  );
  const linesById = indexBy(lines, 'boqLineId');
  const seen = new Set<string>();
  for (const [index, { boqLineId, cumPercent }] of given.entries()) {
    const line = linesById.get(boqLineId);
    if (!line) throw notFound('BOQ line', `lines.${index}.boqLineId`);
    if (seen.has(boqLineId))
      throw invalid(`lines.${index}.boqLineId`, 'repeated_line', 'This stands on two lines');
    const { previousPercent } = line;
    if (dec(cumPercent).lt(previousPercent)) {
      throw refused('percent_fell', `Cannot be below the ${previousPercent}% already certified`, {
        field: `lines.${index}.cumPercent`,
        details: { previousPercent },
      });
    }
    seen.add(boqLineId);
    line.cumPercent = cumPercent;
  }
  return lines;
}

/** Creates the project's draft, or works the same one out afresh. */
export async function draftCertificate(ctx: Context, input: NewCertificate): Promise<Certificate> {
  const { name, clientName } = await holdActiveProject(ctx, input.projectId);
  const { issuedCount, billed, draftCertificateId } = await billingOf(ctx, input.projectId);
  if (draftCertificateId && draftCertificateId !== input.id) {
    throw refused('draft_exists', 'This project already has a draft certificate');
  }
  const lines = await progressLines(ctx, input);
  const draft = {
    ...input,
    lines,
    number: issuedCount + 1,
    status: 'draft' as const,
    ...certificateAmounts(lines, billed, ctx.business.decimals),
    issuedOn: null,
    paidOn: null,
  };
  ctx.stage.upsert(certificates, [draft]);
  return { ...draft, projectName: name, clientName };
}

/** Keeps the project's draft, if it has one, in step with a changed BOQ. */
export async function refreshDraft(ctx: Context, projectId: string, deletedLineId?: string) {
  const { draftCertificateId: id } = await billingOf(ctx, projectId);
  if (!id) return;
  const { lines } = await getCertificate(ctx, id);
  await draftCertificate(ctx, {
    id,
    projectId,
    lines: lines.filter(({ boqLineId }) => boqLineId !== deletedLineId),
  });
}

async function holdCertificate(ctx: Context, id: string, status: 'draft' | 'issued') {
  const { projectId } = await findRow(ctx, certificates, id, 'Certificate');
  // What a closed project is owed can still be collected.
  const { costCenterId } = await (status === 'draft' ? holdActiveProject : holdProject)(
    ctx,
    projectId,
  );
  const certificate = await getCertificate(ctx, id);
  if (certificate.status !== status)
    throw refused(
      `certificate_not_${status}`,
      `This certificate is ${certificate.status}, not ${status}`,
    );
  const journal = {
    source: 'certificate',
    sourceId: id,
    memo: `${certificate.projectName} #${certificate.number}`,
  } as const;
  return { certificate, costCenterId, journal };
}

export async function updateCertificate(ctx: Context, id: string, { lines }: CertificateChanges) {
  const { certificate } = await holdCertificate(ctx, id, 'draft');
  return draftCertificate(ctx, { id, projectId: certificate.projectId, lines });
}

export async function discardCertificate(ctx: Context, id: string) {
  await holdCertificate(ctx, id, 'draft');
  await ctx.db.delete(certificates).where(byId(ctx, certificates, id));
  return DONE;
}

export async function issueCertificate(
  ctx: Context,
  certificateId: string,
  { id }: { id: string },
) {
  const { certificate, costCenterId, journal } = await holdCertificate(ctx, certificateId, 'draft');
  const percents = new Map(certificate.lines.map((line) => [line.boqLineId, line.cumPercent]));
  const boq = await wholeBoq(ctx, certificate.projectId);
  const issued: Certificate = { ...certificate, status: 'issued', issuedOn: ctx.today };

  ctx.stage.upsert(
    boqLines,
    boq.map((line) => ({
      ...line,
      certifiedPercent: percents.get(line.id) ?? line.certifiedPercent,
    })),
  );
  ctx.stage.upsert(certificates, [issued]);
  postJournal(ctx, { id, ...journal }, [
    debit('certificate_receivable', issued.amount, null),
    credit('project_income', issued.amount, null, costCenterId),
  ]);
  return issued;
}

export async function collectCertificate(
  ctx: Context,
  certificateId: string,
  { id, method }: Collection,
) {
  const { certificate, journal } = await holdCertificate(ctx, certificateId, 'issued');
  const paid: Certificate = { ...certificate, status: 'paid', paidOn: ctx.today };
  ctx.stage.upsert(certificates, [paid]);
  postJournal(ctx, { id, ...journal }, [
    debit(method, paid.amount, null),
    credit('certificate_receivable', paid.amount, null),
  ]);
  return paid;
}
