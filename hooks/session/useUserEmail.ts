import { useSession } from './useSession';

/** The signed-in user's address, with or without a workspace. Empty while signed out. */
export function useUserEmail(): string {
  const session = useSession();
  return 'user' in session ? session.user.email : '';
}
