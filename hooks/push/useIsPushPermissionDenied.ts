import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useIsAppActive } from '../useIsAppActive';
import { useServices } from '../useServices';

/** Asks the system again when the user returns from its settings. */
export function useIsPushPermissionDenied(): boolean {
  const { push } = useServices();
  const isAppActive = useIsAppActive();
  const { data: isDenied = false } = useQuery({
    queryKey: ['pushPermission', isAppActive],
    queryFn: () => push.isPermissionDenied(),
    placeholderData: keepPreviousData,
  });
  return isDenied;
}
