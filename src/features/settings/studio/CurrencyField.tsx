import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { createFormatters } from '../../../../domain/formatters';
import type { Amount } from '../../../../domain/money/amount';
import { Banner, SelectField } from '../../../components/ui';
import { useFormatters } from '../../../store/environmentHooks';
import { useServices } from '../../../store/StoresProvider';
import { useTeacher } from '../../../store/studioHooks';
import { listCurrencyOptions } from './currencyOptions';

const EXAMPLE_AMOUNT: Amount = 40_00;

interface CurrencyFieldProps {
  value: string;
  onChange(currency: string): void;
}

export function CurrencyField({ value, onChange }: CurrencyFieldProps): ReactElement {
  const savedCurrency = useTeacher().currency;
  const { region } = useServices();
  const options = useMemo(() => listCurrencyOptions(savedCurrency), [savedCurrency]);
  const savedExample = useFormatters().formatAmount(EXAMPLE_AMOUNT);
  const newExample = useMemo(
    () => createFormatters({ ...region, currency: value }).formatAmount(EXAMPLE_AMOUNT),
    [region, value],
  );
  const isChanged = value !== savedCurrency;

  return (
    <>
      <SelectField
        label="Currency"
        hint={isChanged ? undefined : 'Changing it doesn’t convert your amounts.'}
        options={options}
        value={value}
        onChange={onChange}
      />
      {isChanged && (
        <Banner
          tone="amber"
          message={`Amounts are relabelled, not converted: ${savedExample} becomes ${newExample}, in past months too.`}
        />
      )}
    </>
  );
}
