import {
  type RecordBatch,
  zPullRecordsQuery,
  zPushRecordsQuery,
  zRecordBatch,
} from '@ebbwise/contracts';
import {
  Body,
  Controller,
  Get,
  HttpCode,
  HttpStatus,
  Post,
  Query,
  UseGuards,
} from '@nestjs/common';

import { DeviceGuard } from '../auth/device.guard';
import type { DevicePrincipal } from '../auth/device-loader';
import { Caller } from '../auth/principal';
import { BatchSizeGuard } from './batch-size.guard';
import { type SyncQuery, SyncService } from './sync.service';

@Controller('sync')
@UseGuards(DeviceGuard)
export class SyncController {
  constructor(private readonly sync: SyncService) {}

  @Post('push')
  @UseGuards(BatchSizeGuard)
  @HttpCode(HttpStatus.OK)
  pushRecords(
    @Caller() device: DevicePrincipal,
    @Body({ schema: zRecordBatch }) { records }: RecordBatch,
    @Query({ schema: zPushRecordsQuery }) query: SyncQuery,
  ) {
    return this.sync.pushRecords(device, records, query);
  }

  @Get('pull')
  pullRecords(
    @Caller() device: DevicePrincipal,
    @Query({ schema: zPullRecordsQuery }) query: SyncQuery,
  ) {
    return this.sync.pullRecords(device, query);
  }
}
