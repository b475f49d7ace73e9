import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { Studio } from '../../domain/studio/studio';
import { useStudioActions, useStudioSelector } from '../store/studioHooks';

/** Follows the studio while the screen is focused. A covered screen keeps its last snapshot. */
export function useVisibleStudio(): Studio {
  const isFocused = useIsFocused();
  const focusedStudio = useStudioSelector((studio) => (isFocused ? studio : null));
  const [lastStudio, setLastStudio] = useState(useStudioActions().getStudio);
  if (focusedStudio && focusedStudio !== lastStudio) setLastStudio(focusedStudio);
  return focusedStudio ?? lastStudio;
}
