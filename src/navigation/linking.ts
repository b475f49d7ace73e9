import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { RootStackParams } from './types';

/** Handles `ledgerline://enroll/:token` and `ledgerline://join/:code`. */
export function createLinkingOptions(): LinkingOptions<RootStackParams> {
  return {
    prefixes: [createURL('/'), 'ledgerline://'],
    config: { screens: { Enrollment: 'enroll/:token', JoinWithCode: 'join/:code?' } },
  };
}
