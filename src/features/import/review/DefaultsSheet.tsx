import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import type { ImportDefaults, ImportPreview } from '../../../../domain/csv/import/preview';
import { formatCount } from '../../../../domain/formatters';
import { toAmountText } from '../../../../domain/money/amount';
import { lessonLengthSchema, MAX_LENGTH } from '../../../../domain/records/fields';
import {
  createAmountInputSchema,
  createIntegerInputSchema,
  createNullableInputSchema,
  createOptionalInputSchema,
  FormAmountField,
  FormTextField,
  INPUT_PROPS,
} from '../../../components/form';
import { Button, Sheet } from '../../../components/ui';
import { useFormatters } from '../../../store/environmentHooks';

interface DefaultsSheetProps {
  defaults: ImportDefaults;
  missingCounts: ImportPreview['missingCounts'];
  onSave(defaults: ImportDefaults): void;
  onClose(): void;
}

export function DefaultsSheet({
  defaults,
  missingCounts,
  onSave,
  onClose,
}: DefaultsSheetProps): ReactElement {
  const { decimalSeparator, groupSeparator } = useFormatters().getSeparators();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({
        rate: createNullableInputSchema(createAmountInputSchema({ groupSeparator })),
        lengthMin: createNullableInputSchema(createIntegerInputSchema(lessonLengthSchema)),
        instrument: createOptionalInputSchema(MAX_LENGTH.instrument),
      }),
    ),
    defaultValues: {
      rate: defaults.rate === null ? '' : toAmountText(defaults.rate, decimalSeparator),
      lengthMin: String(defaults.lengthMin ?? ''),
      instrument: defaults.instrument ?? '',
    },
  });
  const saveDefaults = handleSubmit((values) => {
    onSave(values);
    onClose();
  });

  return (
    <Sheet title="Fill in what’s missing" message="Only empty cells are filled." onClose={onClose}>
      {missingCounts.rate > 0 && (
        <FormAmountField
          control={control}
          name="rate"
          label="Rate per lesson"
          hint={describeScope(missingCounts.rate)}
        />
      )}
      {missingCounts.lengthMin > 0 && (
        <FormTextField
          {...INPUT_PROPS.integer}
          control={control}
          name="lengthMin"
          label="Lesson length"
          suffix="min"
          hint={describeScope(missingCounts.lengthMin)}
        />
      )}
      {missingCounts.instrument > 0 && (
        <FormTextField
          {...INPUT_PROPS.name}
          control={control}
          name="instrument"
          label="Instrument"
          hint={describeScope(missingCounts.instrument)}
        />
      )}
      <Button label="Apply" onPress={saveDefaults} />
    </Sheet>
  );
}

function describeScope(studentCount: number): string {
  return `For ${formatCount(studentCount, 'student')}`;
}
