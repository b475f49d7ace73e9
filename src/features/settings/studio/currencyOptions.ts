import { joinDetails } from '../../../../domain/formatters';
import { CURRENCY_NAMES } from '../../../../domain/money/currencyNames';
import type { Option } from '../../../components/ui';

/** Lists the currencies by code, with `currentCode` even if it is no longer in circulation. */
export function listCurrencyOptions(currentCode: string): Option<string>[] {
  return [...new Set([...Object.keys(CURRENCY_NAMES), currentCode])].sort().map((code) => ({
    value: code,
    label: joinDetails([code, CURRENCY_NAMES[code]]),
  }));
}
