import { CATEGORY_LABELS, type CategoryId, TAG_LABELS } from '@ebbwise/core';

import { type Option, toOptions } from '../../components';

export const TAG_OPTIONS = toOptions(TAG_LABELS);
export const CATEGORY_OPTIONS: Option<CategoryId | null>[] =
  toOptions(CATEGORY_LABELS);
