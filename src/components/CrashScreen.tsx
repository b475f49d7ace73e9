import type { ReactElement } from 'react';
import { ErrorState, Screen, TopInset } from './ui';

export function CrashScreen({ resetError }: { resetError(): void }): ReactElement {
  return (
    <Screen header={<TopInset />}>
      <ErrorState
        title="Something went wrong"
        message="Everything you saved is still here."
        onRetry={resetError}
      />
    </Screen>
  );
}
