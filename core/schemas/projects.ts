import { z } from 'zod';
import {
  action,
  amount,
  briefQuery,
  day,
  decimal,
  id,
  instant,
  pageQuery,
  percentage,
  quantity,
  requiredText,
  searchQuery,
  text,
  unitPrice,
} from './common';

export const MAX_BOQ_LINES = 10_000;
const projectStatus = z.enum(['active', 'closed']);
const method = z.enum(['bank', 'cash']).default('bank');

export const project = z.object({
  id,
  name: z.string(),
  clientName: z.string(),
  costCenterId: id,
  status: projectStatus,
});
export type Project = z.output<typeof project>;

export const projectDetail = project.extend({
  boqTotal: decimal,
  billed: decimal,
  collected: decimal,
  /** The expenses posted to its cost center. */
  costs: decimal,
  draftCertificateId: id.nullable(),
});
export type ProjectDetail = z.output<typeof projectDetail>;

export const newProject = z.strictObject({ id, name: requiredText(), clientName: requiredText() });
export type NewProject = z.output<typeof newProject>;

export const projectChanges = newProject
  .omit({ id: true })
  .extend({ status: projectStatus })
  .partial();
export type ProjectChanges = z.output<typeof projectChanges>;

export const projectQuery = searchQuery.extend({ status: projectStatus.optional() });
export type ProjectQuery = z.output<typeof projectQuery>;

export const ofProjectQuery = pageQuery.extend({ projectId: id.optional() });
export type OfProjectQuery = z.output<typeof ofProjectQuery>;

const measured = { description: z.string(), unit: z.string(), qty: decimal, rate: decimal };

export const boqLine = z.object({
  id,
  projectId: id,
  ...measured,
  /** As of the last issued certificate. Above 0, the line is frozen. */
  certifiedPercent: decimal,
});
export type BoqLine = z.output<typeof boqLine>;

export const newBoqLine = z.strictObject({
  id,
  description: requiredText(1000),
  unit: requiredText(30),
  qty: quantity,
  rate: unitPrice,
});
export type NewBoqLine = z.output<typeof newBoqLine>;

export const boqLineChanges = newBoqLine.omit({ id: true }).partial();
export type BoqLineChanges = z.output<typeof boqLineChanges>;

export const subcontract = z.object({
  id,
  projectId: id,
  partyName: z.string(),
  scope: z.string(),
  value: decimal,
  paid: decimal,
});
export type Subcontract = z.output<typeof subcontract>;

export const subcontractDetail = subcontract.extend({
  payments: z.array(
    z.object({
      id,
      amount: decimal,
      method: method.unwrap(),
      at: instant,
      reversalReason: z.string().nullable(),
    }),
  ),
});

export const newSubcontract = z.strictObject({
  id,
  projectId: id,
  partyName: requiredText(),
  scope: text(2000),
  value: amount,
});
export type NewSubcontract = z.output<typeof newSubcontract>;

export const subcontractChanges = newSubcontract.omit({ id: true, projectId: true }).partial();
export type SubcontractChanges = z.output<typeof subcontractChanges>;

export const collection = action.extend({ method });
export type Collection = z.output<typeof collection>;

export const subcontractPayment = collection.extend({ amount });
export type SubcontractPayment = z.output<typeof subcontractPayment>;

export const certificateHead = z.object({
  id,
  projectId: id,
  number: z.int(),
  status: z.enum(['draft', 'issued', 'paid']),
  previous: decimal,
  amount: decimal,
  toDate: decimal,
  issuedOn: day.nullable(),
  paidOn: day.nullable(),
});
export type CertificateHead = z.output<typeof certificateHead>;

export const certificate = certificateHead.extend({
  projectName: z.string(),
  clientName: z.string(),
  lines: z.array(
    z.object({ boqLineId: id, ...measured, previousPercent: decimal, cumPercent: decimal }),
  ),
});
export type Certificate = z.output<typeof certificate>;

export const listedCertificate = certificateHead.extend({
  lines: z.array(z.object({ boqLineId: id, cumPercent: decimal })).optional(),
});

export const certificateQuery = briefQuery.extend({ projectId: id.optional() });
export type CertificateQuery = z.output<typeof certificateQuery>;

export const certificateChanges = z.strictObject({
  /** A BOQ line that is left out keeps its last certified percentage. */
  lines: z
    .array(z.strictObject({ boqLineId: id, cumPercent: percentage }))
    .min(1)
    .max(MAX_BOQ_LINES),
});
export type CertificateChanges = z.output<typeof certificateChanges>;

export const newCertificate = certificateChanges.extend({ id, projectId: id });
export type NewCertificate = z.output<typeof newCertificate>;
