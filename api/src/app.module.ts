import { type DynamicModule, Module } from '@nestjs/common';

import { AccountsModule } from './accounts/accounts.module';
import { CompanionKeysModule } from './companion-keys/companion-keys.module';
import { CONFIG, type Config } from './config/config';
import { DatabaseModule } from './database/database.module';
import { DevicesModule } from './devices/devices.module';
import { HealthModule } from './health/health.module';
import { RateLimitModule } from './http/rate-limit.module';
import { InvoicesModule } from './invoices/invoices.module';
import { SyncModule } from './sync/sync.module';

@Module({
  imports: [
    DatabaseModule,
    RateLimitModule,
    AccountsModule,
    DevicesModule,
    SyncModule,
    CompanionKeysModule,
    InvoicesModule,
    HealthModule,
  ],
})
export class AppModule {
  static forRoot(config: Config): DynamicModule {
    return {
      module: AppModule,
      global: true,
      providers: [{ provide: CONFIG, useValue: config }],
      exports: [CONFIG],
    };
  }
}
