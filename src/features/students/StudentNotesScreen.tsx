import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function StudentNotesScreen(): ReactElement {
  return <StackScreen title="StudentNotes" />;
}
