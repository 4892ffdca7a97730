import { boqApi, certificatesApi, projectsApi, subcontractsApi } from '@erp/core/api/projects';
import {
  addBoqLine,
  deleteBoqLine,
  getBoqLine,
  listBoq,
  updateBoqLine,
} from '../domains/projects/boq';
import {
  collectCertificate,
  discardCertificate,
  draftCertificate,
  getCertificate,
  issueCertificate,
  listCertificates,
  updateCertificate,
} from '../domains/projects/certificates';
import {
  createProject,
  getProject,
  listProjects,
  updateProject,
} from '../domains/projects/projects';
import {
  createSubcontract,
  getSubcontract,
  listSubcontracts,
  paySubcontractor,
  reverseSubcontractPayment,
  updateSubcontract,
} from '../domains/projects/subcontracts';
import { listCosts } from '../domains/projects/totals';
import { route } from '../http/route';

export const projectRoutes = [
  route(projectsApi.list, (ctx, { query }) => listProjects(ctx, query)),
  route(projectsApi.get, (ctx, { params }) => getProject(ctx, params.id)),
  route(projectsApi.create, (ctx, { body }) => createProject(ctx, body)),
  route(projectsApi.update, (ctx, { params, body }) => updateProject(ctx, params.id, body)),
  route(projectsApi.costs, (ctx, { params, query }) => listCosts(ctx, params.id, query)),

  route(boqApi.list, (ctx, { params, query }) => listBoq(ctx, params.id, query)),
  route(boqApi.get, (ctx, { params }) => getBoqLine(ctx, params.id, params.lineId)),
  route(boqApi.add, (ctx, { params, body }) => addBoqLine(ctx, params.id, body)),
  route(boqApi.update, (ctx, { params, body }) =>
    updateBoqLine(ctx, params.id, params.lineId, body),
  ),
  route(boqApi.delete, (ctx, { params }) => deleteBoqLine(ctx, params.id, params.lineId)),

  route(subcontractsApi.list, (ctx, { query }) => listSubcontracts(ctx, query)),
  route(subcontractsApi.get, (ctx, { params }) => getSubcontract(ctx, params.id)),
  route(subcontractsApi.create, (ctx, { body }) => createSubcontract(ctx, body)),
  route(subcontractsApi.update, (ctx, { params, body }) => updateSubcontract(ctx, params.id, body)),
  route(subcontractsApi.pay, (ctx, { params, body }) => paySubcontractor(ctx, params.id, body)),
  route(subcontractsApi.reversePayment, (ctx, { params, body }) =>
    reverseSubcontractPayment(ctx, params.id, body),
  ),

  route(certificatesApi.list, (ctx, { query }) => listCertificates(ctx, query)),
  route(certificatesApi.get, (ctx, { params }) => getCertificate(ctx, params.id)),
  route(certificatesApi.create, (ctx, { body }) => draftCertificate(ctx, body)),
  route(certificatesApi.update, (ctx, { params, body }) => updateCertificate(ctx, params.id, body)),
  route(certificatesApi.delete, (ctx, { params }) => discardCertificate(ctx, params.id)),
  route(certificatesApi.issue, (ctx, { params, body }) => issueCertificate(ctx, params.id, body)),
  route(certificatesApi.pay, (ctx, { params, body }) => collectCertificate(ctx, params.id, body)),
];
