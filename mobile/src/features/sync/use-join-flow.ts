import { countUserRecords } from '@ebbwise/core';
import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { z } from 'zod';

import { goBack, useSchemaForm, useToast } from '../../components';
import {
  hasErrorCode,
  type RecoveryKey,
  recoveryKeyInputSchema,
} from '../../lib/sync';
import { useLedger, useSyncEngine } from '../../store';
import { useSingleFlight } from '../saving';
import { getErrorMessage } from './error-messages';

const joinFormSchema = z.object({ recoveryKey: recoveryKeyInputSchema });

const UNKNOWN_KEY_MESSAGE =
  'No records were found for this key. Check that your other device has synced.';

export function useJoinFlow() {
  const engine = useSyncEngine();
  const ledger = useLedger();
  const navigation = useNavigation();
  const showToast = useToast();
  const form = useSchemaForm(joinFormSchema, { recoveryKey: '' });
  const [keyToConfirm, setKeyToConfirm] = useState<RecoveryKey | null>(null);
  const [isJoining, setIsJoining] = useState(false);
  const localRecordCount = countUserRecords(ledger);

  // A camera reports one code many times before the next render.
  const joinAccount = useSingleFlight(async (recoveryKey: RecoveryKey) => {
    setIsJoining(true);
    try {
      await engine.account.join(recoveryKey);
      if (await engine.sync())
        showToast({ message: 'This device is now in sync.' });
      // Onboarding closes by itself once the account's settings arrive.
      if (ledger.settings.firstUseDate !== null && navigation.isFocused())
        goBack();
    } catch (error) {
      form.setError('recoveryKey', {
        message: hasErrorCode(error, 'unauthorized')
          ? UNKNOWN_KEY_MESSAGE
          : getErrorMessage(error),
      });
    }
    setIsJoining(false);
  });

  const submitKey = () =>
    form.handleSubmit(async ({ recoveryKey }) => {
      if (localRecordCount > 0 && !engine.account.isOwnKey(recoveryKey))
        setKeyToConfirm(recoveryKey);
      else await joinAccount(recoveryKey);
    })();

  return {
    form,
    isJoining,
    submitKey,
    /** Set while the user is asked whether to merge this device's records. */
    mergePrompt:
      keyToConfirm === null
        ? null
        : {
            recordCount: localRecordCount,
            confirm: () => joinAccount(keyToConfirm),
            close: () => setKeyToConfirm(null),
          },
  };
}
