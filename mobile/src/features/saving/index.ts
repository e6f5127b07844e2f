export { useCommit } from './use-commit';
export { useDeleteAllData } from './use-delete-all-data';
export { useNewId } from './use-new-id';
export { useSingleFlight } from './use-single-flight';
export { SAVE_FAILED_TOAST, useUncheckedCommit } from './use-unchecked-commit';
