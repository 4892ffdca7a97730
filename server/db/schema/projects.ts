import type { Certificate, Collection, Project } from '@erp/core/schemas/projects';
import { date, index, integer, jsonb, numeric, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { businessTable, instant, keyOf, link } from '../columns';
import { costCenters } from './accounts';

export const projects = businessTable(
  'projects',
  {
    id: uuid().notNull(),
    name: text().notNull(),
    clientName: text().notNull(),
    searchText: text().notNull(),
    costCenterId: uuid().notNull(),
    status: text().$type<Project['status']>().notNull(),
  },
  (t) => [keyOf(t, t.id), link(t, t.costCenterId, costCenters)],
);

export const boqLines = businessTable(
  'boq_lines',
  {
    id: uuid().notNull(),
    projectId: uuid().notNull(),
    position: integer().notNull(),
    description: text().notNull(),
    unit: text().notNull(),
    qty: numeric().notNull(),
    rate: numeric().notNull(),
    certifiedPercent: numeric().notNull(),
  },
  (t) => [
    keyOf(t, t.id),
    link(t, t.projectId, projects),
    index('boq_lines_in_order').on(t.businessId, t.projectId, t.position),
  ],
);

export const subcontracts = businessTable(
  'subcontracts',
  {
    id: uuid().notNull(),
    projectId: uuid().notNull(),
    partyName: text().notNull(),
    scope: text().notNull(),
    value: numeric().notNull(),
    paid: numeric().notNull(),
  },
  (t) => [keyOf(t, t.id), link(t, t.projectId, projects)],
);

export const subcontractPayments = businessTable(
  'subcontract_payments',
  {
    id: uuid().notNull(),
    subcontractId: uuid().notNull(),
    amount: numeric().notNull(),
    method: text().$type<Collection['method']>().notNull(),
    at: instant().notNull(),
    reversalReason: text(),
  },
  (t) => [
    keyOf(t, t.id),
    link(t, t.subcontractId, subcontracts),
    index('subcontract_payments_by_subcontract').on(t.businessId, t.subcontractId),
  ],
);

export const certificates = businessTable(
  'certificates',
  {
    id: uuid().notNull(),
    projectId: uuid().notNull(),
    number: integer().notNull(),
    status: text().$type<Certificate['status']>().notNull(),
    lines: jsonb().$type<Certificate['lines']>().notNull(),
    previous: numeric().notNull(),
    amount: numeric().notNull(),
    toDate: numeric().notNull(),
    issuedOn: date(),
    paidOn: date(),
  },
  (t) => [
    keyOf(t, t.id),
    link(t, t.projectId, projects),
    uniqueIndex('certificates_by_number').on(t.businessId, t.projectId, t.number),
  ],
);
