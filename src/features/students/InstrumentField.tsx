import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { suggestInstruments } from '../../../domain/students/suggestions';
import { FormTextField, INPUT_PROPS } from '../../components/form';
import type { TextFieldProps } from '../../components/ui';
import { useStudio } from '../../store/studioHooks';

interface InstrumentFieldProps<Values extends FieldValues, Output> extends Pick<
  TextFieldProps,
  'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A free-text field labelled "Instrument" that suggests what this teacher has already typed. */
export function InstrumentField<Values extends FieldValues, Output>(
  props: InstrumentFieldProps<Values, Output>,
): ReactElement {
  const typedText: string = useWatch({ control: props.control, name: props.name });
  const suggestions = suggestInstruments(useStudio(), typedText);
  return (
    <FormTextField {...props} {...INPUT_PROPS.name} label="Instrument" suggestions={suggestions} />
  );
}
