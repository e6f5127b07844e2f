import type { AppLock } from '@ebbwise/mobile/src/ports';
import { asyncNoop } from 'es-toolkit/function';

/** A browser has no biometric prompt and no app switcher. */
export const browserAppLock: AppLock = {
  authenticate: (promptMessage) => {
    const isAccepted = confirm(
      `${promptMessage}\n\nOK stands in for Face ID or the passcode.`,
    );
    return Promise.resolve(isAccepted ? 'accepted' : 'rejected');
  },
  hideFromAppSwitcher: asyncNoop,
  showInAppSwitcher: asyncNoop,
};
