import { defineConfig } from '@playwright/test';

import journeyConfig from '../../playwright.config';

export default defineConfig({ ...journeyConfig, testDir: '.' });
