import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import { splitAmount } from '../../../../domain/billing/paymentEntry';
import { getMonth } from '../../../../domain/dates/calendar';
import { sumBy } from '../../../../domain/lists';
import { parseAmount } from '../../../../domain/money/amount';
import type { Amount } from '../../../../domain/money/amount';
import { useFormatters, useToday } from '../../../store/environmentHooks';
import { useStudio } from '../../../store/studioHooks';
import {
  buildParts,
  buildPrefillValues,
  createNewPaymentSchema,
  toInputText,
} from './newPaymentValues';
import type { NewPaymentInput, NewPaymentOutput, PaymentPrefill } from './newPaymentValues';

interface NewPaymentFormState {
  form: UseFormReturn<NewPaymentInput, unknown, NewPaymentOutput>;
  selectStudent(studentId: string): void;
  setIsSplit(isSplit: boolean): void;
  /** Divides the new total between the parts, if the payment is split. */
  changeTotal(text: string): void;
  /** Sets the total to the sum of the parts. */
  changePart(index: number, text: string): void;
}

/** Keeps the dependent fields consistent. A prefill never replaces an amount that was typed. */
export function useNewPaymentForm(prefill: PaymentPrefill): NewPaymentFormState {
  const studio = useStudio();
  const today = useToday();
  const separators = useFormatters().getSeparators();
  const { decimalSeparator } = separators;
  const context = {
    studio,
    today,
    visibleMonth: prefill.month ?? getMonth(today),
    decimalSeparator,
  };
  const [isAmountTyped, setIsAmountTyped] = useState(false);
  const [defaultValues] = useState(() => ({
    ...buildPrefillValues(prefill, context),
    paidOn: today,
    note: '',
  }));
  const form = useForm({
    resolver: zodResolver(createNewPaymentSchema(separators)),
    defaultValues,
  });
  const { getValues, setValue } = form;
  const changeOptions = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };

  /** Reads blank or invalid text as zero. The schema refuses invalid text on saving. */
  function readAmount(text: string): Amount {
    const result = parseAmount(text, separators);
    return result.isValid ? result.value : 0;
  }

  function divideTotal(): void {
    const dueAmounts = getValues('parts').map(({ dueAmount }) => dueAmount);
    splitAmount(readAmount(getValues('amount')), dueAmounts).forEach((amount, index) =>
      setValue(`parts.${index}.amount`, toInputText(amount, decimalSeparator), changeOptions),
    );
  }

  function sumParts(): void {
    const totalAmount = sumBy(getValues('parts'), ({ amount }) => readAmount(amount));
    setValue('amount', toInputText(totalAmount, decimalSeparator), changeOptions);
  }

  function selectStudent(studentId: string): void {
    const { amount, billMonth, method } = buildPrefillValues({ studentId }, context);
    const isMonthChosen = form.getFieldState('billMonth').isDirty;
    setValue('parts', []);
    if (!isMonthChosen) setValue('billMonth', billMonth);
    if (!form.getFieldState('method').isDirty) setValue('method', method);
    if (!isAmountTyped) setValue('amount', amount, changeOptions);
    setValue('studentId', studentId, changeOptions);
  }

  return {
    form,
    selectStudent,
    setIsSplit(isSplit) {
      if (!isSplit) return selectStudent(getValues('studentId'));
      setValue('parts', buildParts(getValues('studentId'), context));
      if (isAmountTyped) divideTotal();
      else sumParts();
    },
    changeTotal(text) {
      setIsAmountTyped(text !== '');
      setValue('amount', text, changeOptions);
      divideTotal();
    },
    changePart(index, text) {
      setIsAmountTyped(true);
      setValue(`parts.${index}.amount`, text, changeOptions);
      sumParts();
    },
  };
}
