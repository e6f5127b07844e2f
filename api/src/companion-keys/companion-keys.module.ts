import { Module } from '@nestjs/common';

import { CompanionKeysController } from './companion-keys.controller';
import { CompanionKeysService } from './companion-keys.service';

@Module({
  controllers: [CompanionKeysController],
  providers: [CompanionKeysService],
})
export class CompanionKeysModule {}
