import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';

import { Banner, LinkButton, useErrorToast } from '../../components';
import {
  answerNotificationOffer,
  selectNotifications,
  useAppDispatch,
  useAppSelector,
  useServices,
} from '../../store';
import { useNotificationPermission } from './use-permission';

/** Explains the permission first, since iOS shows its own prompt only once. */
function RequestBanner({ canDecline }: { canDecline?: boolean }) {
  const dispatch = useAppDispatch();
  const showError = useErrorToast('That didn’t work. Please try again.');
  const answerOffer = (answer: { isAccepted: boolean }) =>
    dispatch(answerNotificationOffer(answer)).catch(showError);

  return (
    <Banner
      isSubtle={canDecline}
      tone="action"
      icon={BellRing}
      title="Get a heads-up in time"
      message="Ebbwise can tell you before estimated tax is due or money runs short, even when it’s closed."
      actions={
        <>
          <LinkButton
            label="Turn on reminders"
            onPress={() => answerOffer({ isAccepted: true })}
          />
          {canDecline && (
            <LinkButton
              label="Not now"
              onPress={() => answerOffer({ isAccepted: false })}
            />
          )}
        </>
      }
    />
  );
}

function DeniedBanner() {
  const { notifier } = useServices();
  const showError = useErrorToast('Your phone’s settings didn’t open.');
  return (
    <Banner
      tone="caution"
      icon={BellOff}
      title="Notifications are off"
      message="Reminders show only as banners on Overview and Taxes. To turn them on, open Ebbwise in your phone’s settings and allow notifications."
      actions={
        <LinkButton
          label="Open phone settings"
          onPress={() => notifier.openSettings().catch(showError)}
        />
      }
    />
  );
}

/** Offers notifications until the user has answered once on this device. */
export function PermissionOffer() {
  const isOffered = useAppSelector((state) => {
    const { permission, hasAnsweredOffer } = selectNotifications(state);
    return permission === 'undetermined' && !hasAnsweredOffer;
  });
  return isOffered ? <RequestBanner canDecline /> : null;
}

/** Says how to turn notifications on, for as long as they are off. */
export function PermissionNotice() {
  const permission = useNotificationPermission();
  if (permission === 'denied') return <DeniedBanner />;
  return permission === 'undetermined' ? <RequestBanner /> : null;
}
