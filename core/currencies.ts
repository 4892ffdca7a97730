import { data } from 'currency-codes';

/** The ISO 4217 currencies, each with the decimals of its minor unit. */
export const currencies = data.map(({ code, currency, digits }) => ({
  code,
  name: currency,
  decimals: digits,
}));

export const findCurrency = (code: string) => currencies.find((entry) => entry.code === code);
