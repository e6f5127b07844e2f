import { MAX_STATEMENT_BYTES, STATEMENT_REFUSALS } from '@ebbwise/core';

import type { Services } from '../../../ports';

export interface StatementFile {
  name: string;
  text: string;
}

/** Opens the file picker and reads the file. Returns null if the user cancels. */
export async function pickStatement(
  files: Services['files'],
): Promise<{ file: StatementFile } | { errorMessage: string } | null> {
  try {
    const file = await files.pick();
    if (!file) return null;
    if (file.size > MAX_STATEMENT_BYTES)
      return { errorMessage: STATEMENT_REFUSALS.tooLarge };
    return { file: { name: file.name, text: await file.readText() } };
  } catch (error) {
    console.warn('Failed to read the chosen statement', error);
    return {
      errorMessage:
        'It couldn’t be opened. Save a copy to this phone, then choose that.',
    };
  }
}
