import type { TextInputProps } from 'react-native';

/** The keyboard settings for each kind of text. Autofill is off, as for someone else's details. */
export const INPUT_PROPS = {
  name: { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'off' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' },
  phone: { inputMode: 'tel', autoComplete: 'off' },
  integer: { inputMode: 'numeric', selectTextOnFocus: true },
} as const satisfies Record<string, TextInputProps>;

/** Makes the return key call `focusNextField` without closing the keyboard. */
export function createNextKeyProps(
  focusNextField: () => void,
): Pick<TextInputProps, 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'> {
  return { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextField };
}
