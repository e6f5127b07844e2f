import { useState } from 'react';

import { useServices } from '../../store';

/** Returns one id for the life of a form, so that saving twice writes one record. */
export function useNewId(): string {
  return useState(useServices().createId)[0];
}
