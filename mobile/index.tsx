import { registerRootComponent } from 'expo';

import { AppRoot } from './app-root';
import { deviceServices } from './device/services';

registerRootComponent(() => <AppRoot services={deviceServices} />);
