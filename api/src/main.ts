import { ConsoleLogger } from '@nestjs/common';

import { parseConfig } from './config/config';
import { createApp } from './create-app';
import { describeError } from './http/describe-error';

const logger = new ConsoleLogger({ json: true });

async function startServer() {
  const config = parseConfig(process.env);
  const app = await createApp(config, logger);
  await app.listen(config.PORT, config.HOST);
  logger.log({ event: 'listening', url: await app.getUrl() });
}

startServer().catch((error: unknown) => {
  logger.fatal({ event: 'start_failed', ...describeError(error) });
  process.exit(1);
});
