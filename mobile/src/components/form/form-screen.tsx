import { useNavigation } from 'expo-router';
import {
  type NavigationAction,
  usePreventRemove,
} from 'expo-router/react-navigation';
import Trash from 'lucide-react-native/icons/trash-2';
import { type PropsWithChildren, useRef, useState } from 'react';
import { type FieldValues, FormProvider, useFormState } from 'react-hook-form';

import { Button, IconButton } from '../button';
import { ConfirmSheet } from '../overlays/confirm-sheet';
import { Screen } from '../screen';
import { type SubmitProps, useSubmit } from './use-schema-form';

interface FormScreenProps<Values extends FieldValues, Output>
  extends PropsWithChildren, SubmitProps<Values, Output> {
  title: string;
  /** Adds a Delete button that asks first. `onConfirm` resolves to true once deleted. */
  deletion?: {
    title: string;
    message: string;
    onConfirm: () => Promise<boolean>;
    /** Navigates after the deletion. Defaults to going back. */
    onDeleted?: () => void;
  };
}

/** A full-screen form. It closes once saved, and asks before discarding input. */
export function FormScreen<Values extends FieldValues, Output>(
  props: FormScreenProps<Values, Output>,
) {
  const { title, form, submitLabel = 'Save', deletion, children } = props;
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const isFinished = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isFinished.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  // Unlike router.back(), this skips the router's queue and the render that it costs.
  // The stack's anchor guarantees a screen to go back to.
  const goBack = () => navigation.goBack();
  const closeForm = (navigate: () => void) => {
    isFinished.current = true;
    navigate();
  };
  const submit = useSubmit(props, () => closeForm(goBack));

  return (
    <Screen
      kind="form"
      title={title}
      actions={
        deletion && (
          <IconButton
            label="Delete"
            icon={Trash}
            onPress={() => setIsConfirmingDelete(true)}
          />
        )
      }
      footer={<Button label={submitLabel} onPress={submit} />}
    >
      <FormProvider {...form}>{children}</FormProvider>
      {blockedAction && (
        <ConfirmSheet
          title="Discard your changes?"
          message="What you entered here hasn’t been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
      {deletion && isConfirmingDelete && (
        <ConfirmSheet
          title={deletion.title}
          message={deletion.message}
          confirmLabel="Delete"
          onConfirm={async () => {
            if (await deletion.onConfirm())
              closeForm(deletion.onDeleted ?? goBack);
          }}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
}
