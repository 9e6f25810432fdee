export { Receipt } from './Receipt';
export { CloseShift } from './CloseShift';
