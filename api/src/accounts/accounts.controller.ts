import { type Enrollment, zEnrollment } from '@ebbwise/contracts';
import {
  Body,
  Controller,
  Delete,
  HttpCode,
  HttpStatus,
  Post,
  UseGuards,
} from '@nestjs/common';

import { DeviceGuard } from '../auth/device.guard';
import { Caller, type Principal } from '../auth/principal';
import { EnrollmentRateLimit } from '../http/rate-limit.module';
import { AccountsService } from './accounts.service';

@Controller()
export class AccountsController {
  constructor(private readonly accounts: AccountsService) {}

  @Post('accounts')
  @EnrollmentRateLimit()
  createAccount(@Body({ schema: zEnrollment }) enrollment: Enrollment) {
    return this.accounts.createAccount(enrollment);
  }

  @Delete('account')
  @UseGuards(DeviceGuard)
  @HttpCode(HttpStatus.NO_CONTENT)
  eraseAccount(@Caller() { accountId }: Principal) {
    return this.accounts.eraseAccount(accountId);
  }
}
