import { useState } from 'react';
import { Keyboard } from 'react-native';

interface PickerState<Value> {
  isOpen: boolean;
  open(): void;
  close(): void;
  /** Closes the picker and passes `value` to `onChange`. */
  confirm(value: Value): void;
}

export function usePickerState<Value>(onChange: (value: Value) => void): PickerState<Value> {
  const [isOpen, setIsOpen] = useState(false);
  return {
    isOpen,
    open() {
      Keyboard.dismiss();
      setIsOpen(true);
    },
    close: () => setIsOpen(false),
    confirm(value) {
      setIsOpen(false);
      onChange(value);
    },
  };
}
