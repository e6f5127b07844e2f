export const SAMPLE_NAMES = [
  'designer',
  'driver',
  'employee',
  'large',
] as const;

export type SampleName = (typeof SAMPLE_NAMES)[number];
