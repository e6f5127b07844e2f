export { useCommit } from './use-commit';
export { useNewId } from './use-new-id';
