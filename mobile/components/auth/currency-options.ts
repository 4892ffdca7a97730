import { currencies } from '@erp/core/currencies';

export const currencyOptions = currencies.map(({ code, name }) => ({
  value: code,
  label: code,
  hint: name,
}));
