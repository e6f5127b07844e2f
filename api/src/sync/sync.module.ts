import { Module } from '@nestjs/common';

import { InvoicesModule } from '../invoices/invoices.module';
import { SyncController } from './sync.controller';
import { SyncService } from './sync.service';

@Module({
  imports: [InvoicesModule],
  controllers: [SyncController],
  providers: [SyncService],
})
export class SyncModule {}
