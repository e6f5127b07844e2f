import { AppRoot } from '@ebbwise/mobile/app-root';
import { createBackendClient } from '@ebbwise/mobile/device/backend-client';
import { deviceServices } from '@ebbwise/mobile/device/services';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { getDevApiUrl } from './api-url';
import { createPhoneNotifier } from './notifications/phone-notifier';

const bundlerHostname = Constants.expoConfig?.hostUri?.split(':')[0];
const apiUrl = getDevApiUrl(bundlerHostname ?? 'localhost');
const services = {
  ...deviceServices,
  backend: apiUrl ? createBackendClient(apiUrl) : null,
  notifier: createPhoneNotifier(deviceServices.notifier, deviceServices.clock),
};

registerRootComponent(() => <AppRoot services={services} />);
