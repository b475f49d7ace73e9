import { useSession } from '../../store/sessionHooks';

/** Returns an empty string while no account is open. */
export function useAccountEmail(): string {
  const session = useSession();
  return 'user' in session ? session.user.email : '';
}
