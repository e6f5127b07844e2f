import { AppRoot } from '@ebbwise/mobile/app-root';
import { ThemeProvider } from '@ebbwise/mobile/src/theme';
import { registerRootComponent } from 'expo';

import { DevPanel } from '../panel/dev-panel';
import { Workbench } from '../panel/workbench';
import { LedgerLock } from './ledger-lock';
import { browserServices } from './services';
import { SystemSheetHost } from './system-sheet';
import { TestInvoiceSender } from './test-invoices';

registerRootComponent(() => (
  <ThemeProvider>
    <Workbench panel={<DevPanel />}>
      <LedgerLock>
        <AppRoot services={browserServices}>
          <TestInvoiceSender />
        </AppRoot>
      </LedgerLock>
    </Workbench>
    <SystemSheetHost />
  </ThemeProvider>
));
