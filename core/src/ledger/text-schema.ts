import { z } from 'zod';

/** Trimmed text of at most `maxLength` characters. `noun` names it in the error message. */
export function createTextSchema(noun: string, maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, `Keep the ${noun} to ${maxLength} characters`);
}
