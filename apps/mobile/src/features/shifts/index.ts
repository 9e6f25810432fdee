export { PrepareShift } from './PrepareShift';
export { useLiveShifts } from './use-live-shifts';
