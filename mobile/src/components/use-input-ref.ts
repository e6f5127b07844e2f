import { type Ref, useImperativeHandle, useRef } from 'react';
import type { TextInput } from 'react-native';

/** Returns a ref for an input, and also passes that input to the parent's `ref`. */
export function useInputRef(ref: Ref<TextInput> | undefined) {
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(
    ref,
    () => inputRef.current,
  );
  return inputRef;
}
