import { type ReadOptions, readStatement, type Statement } from '@ebbwise/core';

const PREVIEW_LENGTH = 32_000;

/** Reads the first lines of `text`, few enough to do it during a render. */
export function readPreview(text: string, options: ReadOptions): Statement {
  const lineEnd = text.lastIndexOf('\n', PREVIEW_LENGTH);
  const isTruncated = text.length > PREVIEW_LENGTH && lineEnd > 0;
  return readStatement(
    text.slice(0, isTruncated ? lineEnd : PREVIEW_LENGTH),
    options,
  );
}
