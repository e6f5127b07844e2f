import { AppRoot } from '@ebbwise/mobile/app-root';
import { ThemeProvider } from '@ebbwise/mobile/src/theme';
import { registerRootComponent } from 'expo';

import { DevLayout } from '../panel/dev-layout';
import { DevPanel } from '../panel/dev-panel';
import { LedgerLock } from './ledger-lock';
import { browserServices } from './services';
import { ShareSheet } from './share-sheet';
import { TestInvoiceSender } from './test-invoices';

registerRootComponent(() => (
  <ThemeProvider>
    <DevLayout panel={<DevPanel />}>
      <LedgerLock>
        <AppRoot services={browserServices}>
          <TestInvoiceSender />
        </AppRoot>
      </LedgerLock>
    </DevLayout>
    <ShareSheet />
    {/* A phone sizes a multiline input to its content. */}
    <style>{'textarea { field-sizing: content }'}</style>
  </ThemeProvider>
));
