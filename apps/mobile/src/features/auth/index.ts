export { useLeaving } from './UnsyncedWarning';
