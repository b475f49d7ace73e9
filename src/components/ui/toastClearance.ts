import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback, useContext } from 'react';
import type { Dispatch, SetStateAction } from 'react';

/** Sets the total height of the focused screen's controls that lie above the tab bar or footer. */
export const ToastClearanceContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Raises the toast by `height` while the screen is focused, so that Undo covers no control. */
export function useToastClearance(height: number): void {
  const setClearance = useContext(ToastClearanceContext);
  useFocusEffect(
    useCallback(() => {
      setClearance?.((clearance) => clearance + height);
      return () => setClearance?.((clearance) => clearance - height);
    }, [height, setClearance]),
  );
}
