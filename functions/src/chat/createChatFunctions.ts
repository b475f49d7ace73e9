import { markThreadReadCallable } from '../../../domain/api/chat';
import { createCallable } from '../shared/createCallable';
import type { CloudFunctions } from '../shared/createCallable';
import { markThreadRead } from './markThreadRead';

export function createChatFunctions(): CloudFunctions {
  return { markThreadRead: createCallable(markThreadReadCallable, markThreadRead) };
}
