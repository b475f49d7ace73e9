import { createStudioCallable } from '../../../domain/api/studio';
import { createCallable } from '../shared/createCallable';
import type { CloudFunctions } from '../shared/createCallable';
import { createStudio } from './createStudio';

export function createStudioFunctions(): CloudFunctions {
  return { createStudio: createCallable(createStudioCallable, createStudio) };
}
