import { type Enrollment, zEnrollment, zId } from '@ebbwise/contracts';
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  Post,
  UseGuards,
} from '@nestjs/common';

import { DeviceGuard } from '../auth/device.guard';
import { Caller, type Principal } from '../auth/principal';
import { EnrollmentRateLimit } from '../http/rate-limit.module';
import { DevicesService } from './devices.service';

@Controller('devices')
export class DevicesController {
  constructor(private readonly devices: DevicesService) {}

  @Post()
  @EnrollmentRateLimit()
  joinAccount(@Body({ schema: zEnrollment }) enrollment: Enrollment) {
    return this.devices.enrollDevice(enrollment);
  }

  @Get()
  @UseGuards(DeviceGuard)
  listDevices(@Caller() caller: Principal) {
    return this.devices.listDevices(caller);
  }

  @Delete(':id')
  @UseGuards(DeviceGuard)
  @HttpCode(HttpStatus.NO_CONTENT)
  revokeDevice(
    @Caller() { accountId }: Principal,
    @Param('id', { schema: zId }) id: string,
  ) {
    return this.devices.revokeDevice(accountId, id);
  }
}
