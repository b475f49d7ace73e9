import * as z from 'zod/mini';
import { getLedger } from '../../../../domain/billing/ledger';
import { listPayableSiblings } from '../../../../domain/billing/payableStudents';
import { getDefaultBillMonth, getDefaultMethod } from '../../../../domain/billing/paymentEntry';
import type { CalendarDate, Month } from '../../../../domain/dates/calendar';
import { sumBy } from '../../../../domain/lists';
import { toAmountText } from '../../../../domain/money/amount';
import type { Amount, AmountSyntax } from '../../../../domain/money/amount';
import { monthSchema } from '../../../../domain/records/fields';
import type { Studio } from '../../../../domain/studio/studio';
import {
  createAmountInputSchema,
  createNullableInputSchema,
  studentInputSchema,
} from '../../../components/form';
import type { RootStackParams } from '../../../navigation/types';
import { billedDetailsSchema, createPositiveAmountSchema } from './schemas';

export type PaymentPrefill = Omit<NonNullable<RootStackParams['PaymentForm']>, 'paymentId'>;

/** One sibling's part of a split payment. */
interface PaymentPart<AmountValue> {
  studentId: string;
  firstName: string;
  dueAmount: Amount;
  amount: AmountValue;
  billMonth: Month;
}

/** `parts` is empty unless the payment is split. A split's `amount` is the sum of its parts. */
export interface NewPaymentInput extends z.input<typeof billedDetailsSchema> {
  studentId: string;
  amount: string;
  parts: PaymentPart<string>[];
}

export interface NewPaymentOutput extends z.output<typeof billedDetailsSchema> {
  studentId: string;
  amount: Amount;
  parts: PaymentPart<Amount | null>[];
}

interface PrefillContext {
  studio: Studio;
  today: CalendarDate;
  visibleMonth: Month;
  decimalSeparator: string;
}

export function createNewPaymentSchema(
  syntax: AmountSyntax,
): z.ZodMiniType<NewPaymentOutput, NewPaymentInput> {
  const partSchema = z.object({
    studentId: z.string(),
    firstName: z.string(),
    dueAmount: z.number(),
    amount: createNullableInputSchema(createAmountInputSchema(syntax)),
    billMonth: monthSchema,
  });
  return z.extend(billedDetailsSchema, {
    studentId: studentInputSchema,
    amount: createPositiveAmountSchema(syntax),
    parts: z.array(partSchema),
  });
}

/** Prefills the fields that depend on the student. The amount defaults to the student's balance. */
export function buildPrefillValues(
  { studentId = '', amount, amountsByStudentId }: PaymentPrefill,
  context: PrefillContext,
): Omit<NewPaymentInput, 'paidOn' | 'note'> {
  const { studio, today, visibleMonth, decimalSeparator } = context;
  const records = studio.students.get(studentId);
  const parts = amountsByStudentId ? buildParts(studentId, context, amountsByStudentId) : [];
  const singleAmount = amount ?? (records ? getLedger(records, today).balance : 0);
  const totalAmount = parts.length > 0 ? sumBy(parts, (part) => part.dueAmount) : singleAmount;
  return {
    studentId: records ? studentId : '',
    amount: toInputText(totalAmount, decimalSeparator),
    billMonth: getDefaultBillMonth(records, visibleMonth, today),
    method: getDefaultMethod(records),
    parts,
  };
}

/** Builds one part per sibling, prefilled from `amountsByStudentId` or else with each balance. */
export function buildParts(
  studentId: string,
  { studio, today, visibleMonth, decimalSeparator }: PrefillContext,
  amountsByStudentId?: Record<string, Amount>,
): PaymentPart<string>[] {
  return listPayableSiblings(studio, studentId, today).map(({ student, balance }) => {
    const dueAmount = Math.max(
      amountsByStudentId ? (amountsByStudentId[student.id] ?? 0) : balance,
      0,
    );
    return {
      studentId: student.id,
      firstName: student.firstName,
      dueAmount,
      amount: toInputText(dueAmount, decimalSeparator),
      billMonth: getDefaultBillMonth(studio.students.get(student.id), visibleMonth, today),
    };
  });
}

/** Leaves the field blank unless `amount` is positive. */
export function toInputText(amount: Amount, decimalSeparator: string): string {
  return amount > 0 ? toAmountText(amount, decimalSeparator) : '';
}
