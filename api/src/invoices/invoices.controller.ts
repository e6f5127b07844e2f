import {
  type Cursor,
  type PaidInvoice,
  zDeleteInvoicesQuery,
  zListInvoicesQuery,
  zPaidInvoice,
} from '@ebbwise/contracts';
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Post,
  Query,
  UseGuards,
} from '@nestjs/common';

import { CompanionGuard } from '../auth/companion.guard';
import { DeviceGuard } from '../auth/device.guard';
import { Caller, type Principal } from '../auth/principal';
import { InvoicesService } from './invoices.service';

@Controller('invoices/paid')
export class InvoicesController {
  constructor(private readonly invoices: InvoicesService) {}

  @Post()
  @UseGuards(CompanionGuard)
  @HttpCode(HttpStatus.NO_CONTENT)
  deliverInvoice(
    @Caller() { accountId }: Principal,
    @Body({ schema: zPaidInvoice }) invoice: PaidInvoice,
  ) {
    return this.invoices.deliverInvoice(accountId, invoice);
  }

  @Get()
  @UseGuards(DeviceGuard)
  listInvoices(
    @Caller() { accountId }: Principal,
    @Query({ schema: zListInvoicesQuery }) { since }: { since?: Cursor },
  ) {
    return this.invoices.listInvoices(accountId, since);
  }

  @Delete()
  @UseGuards(DeviceGuard)
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteInvoices(
    @Caller() { accountId }: Principal,
    @Query({ schema: zDeleteInvoicesQuery }) { until }: { until: Cursor },
  ) {
    return this.invoices.deleteInvoices(accountId, until);
  }
}
