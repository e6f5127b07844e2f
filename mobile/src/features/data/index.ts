export { DataSection } from './data-section';
export { DeleteAllScreen } from './delete-all-screen';
export { RestoreScreen } from './restore-screen';
