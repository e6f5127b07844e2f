export { ImportButton, ImportIconButton } from './import-buttons';
export { ImportScreen } from './import-screen';
