import { AppRoot } from '@ebbwise/mobile/app-root';
import { deviceServices } from '@ebbwise/mobile/device/services';
import { registerRootComponent } from 'expo';

registerRootComponent(() => <AppRoot services={deviceServices} />);
