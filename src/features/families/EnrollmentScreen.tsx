import type { ReactElement } from 'react';
import { StackScreen } from '../../components/ui';

export function EnrollmentScreen(): ReactElement {
  return <StackScreen title="Enrollment" />;
}
