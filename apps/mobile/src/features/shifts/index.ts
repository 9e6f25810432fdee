export { PrepareShift } from './PrepareShift';
export { usePayingShifts } from './use-paying-shifts';
