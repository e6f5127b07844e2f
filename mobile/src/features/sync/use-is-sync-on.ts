import { useServices, useSyncStatus } from '../../store';

/** True while this device has an account, whether or not the server is reachable. */
export function useIsSyncOn(): boolean {
  const { backend } = useServices();
  const { suspension } = useSyncStatus();
  return backend !== null && suspension === null;
}
