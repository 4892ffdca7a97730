import { loanKindsApi } from '@erp/core/api/loan-kinds';
import { loanChangesApi, loansApi } from '@erp/core/api/loans';
import type { LoanChange } from '@erp/core/schemas/loan-requests';
import { changeLoan, reverseEntry } from '../domains/loans/changes';
import { createKind, getKind, listKinds, updateKind } from '../domains/loans/kinds';
import { previewLoan, recordLoan } from '../domains/loans/lend';
import { getOverview } from '../domains/loans/overview';
import { getBorrower, getOwnBorrowing } from '../domains/loans/policy';
import { getLoan, listLoans, listOwnLoans } from '../domains/loans/read';
import {
  acceptLoan,
  approveLoan,
  cancelLoan,
  declineLoan,
  payOutLoan,
  requestLoan,
} from '../domains/loans/requests';
import { acceptSettlement, getSettlement } from '../domains/loans/settlement';
import { route, steppedRoute } from '../http/route';

export const loanRoutes = [
  route(loansApi.list, (ctx, { query }) => listLoans(ctx, query)),
  steppedRoute(loansApi.overview, (caller, { query }) => getOverview(caller, query.branchId)),
  route(loansApi.get, (ctx, { params }) => getLoan(ctx, params.id)),
  route(loansApi.own, (ctx, { query }) => listOwnLoans(ctx, query)),
  route(loansApi.preview, (ctx, { body }) => previewLoan(ctx, body)),
  route(loansApi.create, (ctx, { body }) => recordLoan(ctx, body)),
  route(loansApi.request, (ctx, { body }) => requestLoan(ctx, body)),
  route(loansApi.approve, (ctx, { params, body }) => approveLoan(ctx, params.id, body)),
  route(loansApi.decline, (ctx, { params, body }) => declineLoan(ctx, params.id, body)),
  route(loansApi.accept, (ctx, { params, body }) => acceptLoan(ctx, params.id, body)),
  route(loansApi.cancel, (ctx, { params, body }) => cancelLoan(ctx, params.id, body.id)),
  route(loansApi.payOut, (ctx, { params, body }) => payOutLoan(ctx, params.id, body)),
  route(loansApi.reverseEntry, (ctx, { params, body }) =>
    reverseEntry(ctx, params.id, params.entryId, body),
  ),
  route(loansApi.settlement, (ctx, { params }) => getSettlement(ctx, params.id)),
  route(loansApi.settle, (ctx, { params, body }) => acceptSettlement(ctx, params.id, body.id)),
  ...Object.entries(loanChangesApi).map(([kind, endpoint]) =>
    route(endpoint, (ctx, { params, body }) =>
      changeLoan(ctx, params.id, { ...body, kind } as LoanChange),
    ),
  ),
];

export const loanKindRoutes = [
  route(loanKindsApi.list, (ctx, { query }) => listKinds(ctx, query)),
  route(loanKindsApi.get, (ctx, { params }) => getKind(ctx, params.id)),
  route(loanKindsApi.create, (ctx, { body }) => createKind(ctx, body)),
  route(loanKindsApi.update, (ctx, { params, body }) => updateKind(ctx, params.id, body)),
  route(loanKindsApi.borrower, (ctx, { params }) => getBorrower(ctx, params.id)),
  route(loanKindsApi.ownBorrowing, getOwnBorrowing),
];
