export { ShareRow } from './share-row';
export { type FileBuilder, useFileShare } from './use-file-share';
