import { createWordPattern } from './text';

/** Services that collect a user's income and pay it out to a bank account. */
export const PROCESSOR_LABELS = {
  paypal: 'PayPal',
  stripe: 'Stripe',
  upwork: 'Upwork',
  venmo: 'Venmo',
};

export type ProcessorId = keyof typeof PROCESSOR_LABELS;

export const PROCESSOR_IDS = Object.keys(PROCESSOR_LABELS) as ProcessorId[];

const PROCESSOR_PATTERN = createWordPattern(...PROCESSOR_IDS);

/** Returns the processor that a bank's normalized description names. */
export function findNamedProcessor(words: string): ProcessorId | null {
  return (PROCESSOR_PATTERN.exec(words)?.[0] ?? null) as ProcessorId | null;
}
