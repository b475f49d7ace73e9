import type { ReactElement } from 'react';
import { useFormatters } from '../../store/environmentHooks';
import { TextField } from '../ui';
import type { TextFieldProps } from '../ui';

/** Holds the amount as text; `createAmountInputSchema` parses it. */
export function AmountField(props: TextFieldProps): ReactElement {
  const { getCurrencySymbol, hasFractionDigits } = useFormatters();
  return (
    <TextField
      prefix={getCurrencySymbol()}
      inputMode={hasFractionDigits() ? 'decimal' : 'numeric'}
      selectTextOnFocus
      {...props}
    />
  );
}
