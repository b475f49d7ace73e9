export { AmountField } from './AmountField';
export * from './controlledFields';
export { DateField } from './DateField';
export { createNextKeyProps, INPUT_PROPS } from './inputProps';
export * from './inputSchemas';
export { usePickerState } from './usePickerState';
