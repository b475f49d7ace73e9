import { createContext, useCallback, useContext, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Button } from './Button';
import { PortalProvider } from './Portal';
import { Sheet } from './Sheet';

export interface ConfirmOptions {
  title: string;
  /** States the effect, in real amounts where money changes. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Resolves to whether the user confirmed. */
type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmRequest extends ConfirmOptions {
  resolve(isConfirmed: boolean): void;
}

const ConfirmContext = createContext<Confirm | null>(null);

/** Includes the `PortalProvider`, so that the content of any sheet can call `useConfirm`. */
export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const pendingRequest = useRef<ConfirmRequest | null>(null);
  const confirm = useCallback<Confirm>(
    (options) =>
      new Promise((resolve) => {
        // A second request, as from a double tap, declines the first so that none stays pending.
        pendingRequest.current?.resolve(false);
        pendingRequest.current = { ...options, resolve };
        setRequest(pendingRequest.current);
      }),
    [],
  );

  function settleRequest(isConfirmed: boolean): void {
    setRequest(null);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      <PortalProvider>
        {children}
        {request && (
          <Sheet
            title={request.title}
            message={request.message}
            onClose={() => settleRequest(false)}
          >
            <Button
              label={request.confirmLabel}
              variant={request.isDestructive ? 'destructive' : 'primary'}
              onPress={() => settleRequest(true)}
            />
            <Button
              label={request.cancelLabel ?? 'Cancel'}
              variant="plain"
              onPress={() => settleRequest(false)}
            />
          </Sheet>
        )}
      </PortalProvider>
    </ConfirmContext>
  );
}

export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a ConfirmProvider ancestor.');
  return confirm;
}
