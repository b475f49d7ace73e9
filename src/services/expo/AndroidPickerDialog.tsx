import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import type { NativePickerProps } from './pickerValues';

/** Opens the system dialog once per mount. Reopening it would reset the user's selection. */
export function AndroidPickerDialog({ options, onConfirm, onDismiss }: NativePickerProps): null {
  const [initialOptions] = useState(options);
  const reportResult = useEffectEvent((selection: Date | null) =>
    selection ? onConfirm(selection) : onDismiss(),
  );

  useEffect(() => {
    let isOpen = true;
    function handleClose(selection: Date | null): void {
      if (!isOpen) return;
      isOpen = false;
      reportResult(selection);
    }

    DateTimePickerAndroid.open({
      ...initialOptions,
      onValueChange: (_event, selection) => handleClose(selection),
      onDismiss: () => handleClose(null),
      onError: () => handleClose(null),
    });
    return () => {
      if (!isOpen) return;
      isOpen = false;
      void DateTimePickerAndroid.dismiss(initialOptions.mode);
    };
  }, [initialOptions]);

  return null;
}
