import { boqApi, projectsApi, subcontractsApi } from '@erp/core/api/projects';
import type { BoqLine, Project, Subcontract } from '@erp/core/schemas/projects';
import { promptForm } from '@/components/form';
import { commonText } from '@/i18n/common';
import { projectsText } from '@/i18n/projects';

const { t } = projectsText;

const projectFields = () => [
  { name: 'name' as const, label: commonText.t('name'), autoFocus: true },
  { name: 'clientName' as const, label: t('client') },
];

export const promptNewProject = () =>
  promptForm(projectsApi.create, { title: t('new'), fields: projectFields() });

export const promptProjectChanges = (initial: Project) =>
  promptForm(projectsApi.update, {
    title: t('project'),
    params: { id: initial.id },
    initial,
    fields: projectFields(),
  });

const boqFields = () =>
  [
    { name: 'description', label: t('description'), autoFocus: true },
    { name: 'qty', type: 'decimal', label: commonText.t('quantity'), half: true },
    { name: 'unit', label: t('unit'), half: true },
    { name: 'rate', type: 'decimal', label: t('rate') },
  ] as const;

export const promptNewBoqLine = (id: string) =>
  promptForm(boqApi.add, { title: t('addLine'), params: { id }, fields: [...boqFields()] });

export const promptBoqLineChanges = (initial: BoqLine) =>
  promptForm(boqApi.update, {
    title: t('boqLine'),
    params: { id: initial.projectId, lineId: initial.id },
    initial,
    fields: [...boqFields()],
  });

const subcontractFields = () =>
  [
    { name: 'partyName', label: t('party'), autoFocus: true },
    { name: 'scope', type: 'multiline', label: t('scope') },
    { name: 'value', type: 'decimal', label: t('value') },
  ] as const;

export const promptNewSubcontract = (projectId: string) =>
  promptForm(subcontractsApi.create, {
    title: t('newSubcontract'),
    fixed: { projectId },
    fields: [...subcontractFields()],
  });

export const promptSubcontractChanges = (initial: Subcontract) =>
  promptForm(subcontractsApi.update, {
    title: t('subcontract'),
    params: { id: initial.id },
    initial,
    fields: [...subcontractFields()],
  });

export const methodField = () =>
  ({
    name: 'method',
    type: 'choice',
    label: t('method'),
    options: (['bank', 'cash'] as const).map((value) => ({ value, label: commonText.t(value) })),
  }) as const;
