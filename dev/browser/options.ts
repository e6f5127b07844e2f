import { calendarDateSchema } from '@ebbwise/core';
import { z } from 'zod';

import { SAMPLE_NAMES } from '../samples/sample-names';

const STORAGE_KEY = 'ebbwise-dev-options';

/** An empty or invalid value resets its option. */
const optionsSchema = z.object({
  /** Overrides the API that `npm run dev` starts. */
  api: z.url().nullable().catch(null),
  /** The id of a test invoice to deliver at launch. */
  invoice: z.string().min(1).nullable().catch(null),
  network: z.enum(['online', 'offline']).catch('online'),
  sample: z.enum(SAMPLE_NAMES).nullable().catch(null),
  /** The transaction count and seed of the `large` sample. */
  size: z.coerce.number().int().positive().catch(5000),
  seed: z.coerce.number().int().catch(1),
  notifications: z
    .enum(['granted', 'denied', 'undetermined'])
    .nullable()
    .catch(null),
  today: calendarDateSchema.nullable().catch(null),
});

type OptionName = keyof typeof optionsSchema.shape;

/** Removes the dev options from the address, so that the app's router never sees them. */
function takeUrlOptions(): Record<string, string> {
  const url = new URL(location.href);
  const entries = [...url.searchParams].filter(
    ([name]) => name in optionsSchema.shape,
  );
  for (const [name] of entries) url.searchParams.delete(name);
  history.replaceState(null, '', url);
  return Object.fromEntries(entries);
}

const urlOptions = takeUrlOptions();
const storedOptions = JSON.parse(
  sessionStorage.getItem(STORAGE_KEY) ?? '{}',
) as object;

/** Options given in the address hold for this tab until they are given again. */
export const devOptions = optionsSchema.parse({
  ...storedOptions,
  ...urlOptions,
});
sessionStorage.setItem(STORAGE_KEY, JSON.stringify(devOptions));

/** A plain reload keeps the edits made to a sample. Naming it again regenerates it. */
export const shouldRegenerateSample = 'sample' in urlOptions;

/** Applies once, so that a reload keeps a permission that was changed since. */
export const requestedPermission =
  'notifications' in urlOptions ? devOptions.notifications : null;

export function relaunchWithOptions(
  options: Partial<Record<OptionName, string>>,
): void {
  location.assign(`/?${new URLSearchParams(options).toString()}`);
}
