import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Mode,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

/** A form whose fields hold `schema`'s input, and which submits its output. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<Values>,
  mode: Mode = 'onSubmit',
) {
  return useForm<Values, unknown, Output>({
    mode,
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
  });
}

export interface SubmitProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Resolves to true once saved. On false the form stays open with its input. */
  onSubmit: (output: Output) => Promise<boolean>;
  submitLabel?: string;
}

/** Returns a press handler that validates, saves and calls `onSaved`, once even if tapped twice. */
export function useSubmit<Values extends FieldValues, Output>(
  { form, onSubmit }: SubmitProps<Values, Output>,
  onSaved?: () => void,
) {
  const isLocked = useRef(false);
  const saveOutput = async (output: Output) => {
    if (isLocked.current) return;
    isLocked.current = true;
    if (await onSubmit(output)) onSaved?.();
    else isLocked.current = false;
  };
  return () => form.handleSubmit(saveOutput)();
}
