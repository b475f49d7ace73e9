import type { ReactElement, RefCallback } from 'react';
import { useController } from 'react-hook-form';
import type { Control, FieldPath, FieldPathValue, FieldValues } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { Field, SegmentedControl, SelectField, SuggestionChips, TextField } from '../ui';
import type { FieldProps, SelectFieldProps, TextFieldProps } from '../ui';
import { AmountField } from './AmountField';
import { DateField } from './DateField';
import type { DateFieldProps } from './DateField';
import { TimeField } from './TimeField';

/** The props of a field whose value and error come from react-hook-form. */
type Controlled<Props, Values extends FieldValues, Output, Name = FieldPath<Values>> = Omit<
  Props,
  'value' | 'onChange' | 'onChangeText' | 'error'
> & { control: Control<Values, unknown, Output>; name: Name };

interface ValueBinding<Value> {
  value: Value;
  onChange(value: Value): void;
  error: string | undefined;
}

function useValueBinding<Values extends FieldValues, Output, Name extends FieldPath<Values>>(
  control: Control<Values, unknown, Output>,
  name: Name,
): ValueBinding<FieldPathValue<Values, Name>> {
  const { field, fieldState } = useController({ control, name });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}

interface TextBinding {
  /** Lets react-hook-form focus the first invalid field. */
  ref: RefCallback<TextInput>;
  value: string;
  onChangeText(text: string): void;
  onBlur(): void;
  error: string | undefined;
}

function useTextBinding<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPath<Values>,
): TextBinding {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return { ref, value, onChangeText: onChange, onBlur, error: fieldState.error?.message };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  suggestions = [],
  ...fieldProps
}: Controlled<TextFieldProps, Values, Output> & { suggestions?: readonly string[] }): ReactElement {
  const binding = useTextBinding(control, name);
  return (
    <>
      <TextField {...fieldProps} {...binding} />
      <SuggestionChips
        suggestions={suggestions}
        selectedSuggestion={binding.value}
        onSelect={binding.onChangeText}
      />
    </>
  );
}

export function FormAmountField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: Controlled<TextFieldProps, Values, Output>): ReactElement {
  return <AmountField {...fieldProps} {...useTextBinding(control, name)} />;
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: Controlled<DateFieldProps, Values, Output>): ReactElement {
  return <DateField {...fieldProps} {...useValueBinding(control, name)} />;
}

export function FormTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: Controlled<FieldProps, Values, Output>): ReactElement {
  return <TimeField {...fieldProps} {...useValueBinding(control, name)} />;
}

type ControlledOptions<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values>,
> = Controlled<SelectFieldProps<FieldPathValue<Values, Name>>, Values, Output, Name>;

export function FormSelectField<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values>,
>({ control, name, ...fieldProps }: ControlledOptions<Values, Output, Name>): ReactElement {
  return <SelectField {...fieldProps} {...useValueBinding(control, name)} />;
}

export function FormSegmentedField<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values>,
>({ control, name, label, hint, options }: ControlledOptions<Values, Output, Name>): ReactElement {
  const { error, ...binding } = useValueBinding(control, name);
  return (
    <Field label={label} hint={hint} error={error}>
      <SegmentedControl accessibilityLabel={label} options={options} {...binding} />
    </Field>
  );
}
