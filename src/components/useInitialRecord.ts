import { useState } from 'react';
import type { Studio } from '../../domain/studio/studio';
import { useStudioActions } from '../store/studioHooks';

/**
 * Reads a record once, when the form opens. The form therefore saves only the fields that the
 * teacher changed, and keeps its content while it closes after a deletion.
 */
export function useInitialRecord<Value>(findRecord: (studio: Studio) => Value): Value {
  const { getStudio } = useStudioActions();
  return useState(() => findRecord(getStudio()))[0];
}
