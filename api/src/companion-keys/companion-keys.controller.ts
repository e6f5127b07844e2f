import {
  type CompanionKeyRequest,
  zCompanionKeyRequest,
  zId,
} from '@ebbwise/contracts';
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
import { CompanionKeysService } from './companion-keys.service';

@Controller('companion-keys')
@UseGuards(DeviceGuard)
export class CompanionKeysController {
  constructor(private readonly companionKeys: CompanionKeysService) {}

  @Post()
  createKey(
    @Caller() { accountId }: Principal,
    @Body({ schema: zCompanionKeyRequest }) { label }: CompanionKeyRequest,
  ) {
    return this.companionKeys.createKey(accountId, label);
  }

  @Get()
  listKeys(@Caller() { accountId }: Principal) {
    return this.companionKeys.listKeys(accountId);
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  revokeKey(
    @Caller() { accountId }: Principal,
    @Param('id', { schema: zId }) id: string,
  ) {
    return this.companionKeys.revokeKey(accountId, id);
  }
}
