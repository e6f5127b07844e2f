import { useToast } from '../../components';
import type { SyncEngine } from '../../lib/sync';
import { useSyncEngine } from '../../store';
import { useSingleFlight } from '../saving';
import { getErrorMessage } from './error-messages';

/**
 * Returns a function that runs an account action, once even if tapped twice,
 * and then syncs. It resolves to false, after a toast, if the action failed.
 */
export function useSyncAction() {
  const engine = useSyncEngine();
  const showToast = useToast();

  const runAction = async (
    action: (engine: SyncEngine) => Promise<unknown>,
  ): Promise<boolean> => {
    try {
      await action(engine);
      return true;
    } catch (error) {
      showToast({ isError: true, message: getErrorMessage(error) });
      return false;
    } finally {
      engine.publishStatus();
      void engine.sync();
    }
  };
  return useSingleFlight(runAction);
}
