export { SAVE_FAILED_TOAST, useCommit } from './use-commit';
export { useNewId } from './use-new-id';
