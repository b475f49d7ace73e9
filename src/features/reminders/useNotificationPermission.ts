import { useCallback } from 'react';
import * as z from 'zod/mini';
import type { NotificationPermission } from '../../services/device';
import { useDeviceValue } from '../../store/deviceValueHooks';
import { useServices } from '../../store/StoresProvider';

const permissionSchema = z.enum(['granted', 'denied', 'undetermined']);

interface PermissionControls {
  /** Null until the first check after sign-in. */
  permission: NotificationPermission | null;
  /** Shows the system prompt if the permission is undetermined. */
  requestPermission(): Promise<void>;
  /** Reads the permission again, since the user can change it in the system settings. */
  refreshPermission(): Promise<void>;
}

export function useNotificationPermission(): PermissionControls {
  const { push } = useServices();
  const [permission, setPermission] = useDeviceValue('notificationPermission', permissionSchema);

  const requestPermission = useCallback(async () => {
    if (permission !== 'denied') setPermission(await push.register());
  }, [permission, push, setPermission]);

  const refreshPermission = useCallback(async () => {
    const currentPermission = await push.getPermission();
    // Android reports a first refusal as undetermined. It stays a refusal here, to prompt only once.
    const isStillDenied = permission === 'denied' && currentPermission === 'undetermined';
    if (currentPermission !== permission && !isStillDenied) setPermission(currentPermission);
  }, [permission, push, setPermission]);

  return { permission, requestPermission, refreshPermission };
}
