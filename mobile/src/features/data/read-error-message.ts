import { ExportFileError, MAX_EXPORT_MEGABYTES } from '@ebbwise/core';

/** Names the cause of a failure to read an export, and what to do about it. */
export function describeReadError(error: unknown): string {
  if (!(error instanceof ExportFileError))
    return 'The file couldn’t be opened. If it’s in cloud storage, download it first.';

  const { problem } = error;
  switch (problem.cause) {
    case 'tooLarge':
      return `The file is too large. Ebbwise restores exports of up to ${MAX_EXPORT_MEGABYTES} MB.`;
    case 'empty':
      return 'The file is empty. Download or export it again.';
    case 'notAnExport':
      return 'This isn’t a file made by “Export all data”. Look for one whose name starts with “ebbwise-export”.';
    case 'truncated':
      return 'The file is cut off before its end. Download or export it again.';
    case 'malformed':
      return 'The file is damaged, or was edited after it was exported. Try another copy.';
    case 'newerVersion':
      return 'The file was made by a newer version of Ebbwise. Update the app, then try again.';
    case 'missingSettings':
      return 'The file is incomplete: its settings are missing. Try another copy.';
    case 'invalidHeader':
      return `The file is damaged: “${problem.field}” can’t be read. Try another copy.`;
    case 'duplicateRecord':
      return `The file is damaged: item ${problem.recordNumber} repeats an earlier one. Try another copy.`;
    case 'invalidRecord':
      return `The file is damaged: “${problem.field}” in item ${problem.recordNumber} can’t be read. Try another copy.`;
  }
}
