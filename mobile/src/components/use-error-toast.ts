import { useToast } from './overlays/toast';

/** Returns a rejection handler that logs the error and shows `message`. */
export function useErrorToast(message: string): (error: unknown) => void {
  const showToast = useToast();
  return (error) => {
    console.warn(error);
    showToast({ isError: true, message });
  };
}
