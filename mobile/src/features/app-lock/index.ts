export { AppLockGate } from './app-lock-gate';
export { AppLockRow } from './app-lock-row';
