import { useBranches, useBusiness, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { receiptsText } from '@/i18n/receipts';
import type { Receipt } from '@/services/till/receipt';
import { wordReceipt } from './wording';

export const useReceiptWords = (receipt: Receipt) =>
  wordReceipt(receipt, {
    business: useBusiness(),
    branchName: useBranches().nameOf(receipt.branchId),
    format: useFormat(),
    t: useText(receiptsText),
  });
