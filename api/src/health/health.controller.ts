import type { Health } from '@ebbwise/contracts';
import { Controller, Get } from '@nestjs/common';
import { sql } from 'drizzle-orm';

import { DatabaseService } from '../database/database.service';

@Controller('health')
export class HealthController {
  constructor(private readonly database: DatabaseService) {}

  @Get()
  async getHealth(): Promise<Health> {
    await this.database.executor.execute(sql`SELECT 1`);
    return { status: 'ok' };
  }
}
