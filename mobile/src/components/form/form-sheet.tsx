import { type FieldValues, FormProvider } from 'react-hook-form';

import { Button } from '../button';
import { Sheet, type SheetProps } from '../overlays/sheet';
import { type SubmitProps, useSubmit } from './use-schema-form';

/** A form of a field or two in a bottom sheet. It closes once saved. */
export function FormSheet<Values extends FieldValues, Output>(
  props: Omit<SheetProps, 'footer'> & SubmitProps<Values, Output>,
) {
  const { title, form, submitLabel = 'Save', onClose, children } = props;
  const submit = useSubmit(props, onClose);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={submitLabel} onPress={submit} />}
    >
      <FormProvider {...form}>{children}</FormProvider>
    </Sheet>
  );
}
