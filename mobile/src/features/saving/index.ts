export { SAVE_FAILED_TOAST } from './use-apply-rule';
export { useCommit } from './use-commit';
export { useConfirmDate } from './use-confirm-date';
export { useDeleteAllData } from './use-delete-all-data';
export { useNewId } from './use-new-id';
export { useSingleFlight } from './use-single-flight';
