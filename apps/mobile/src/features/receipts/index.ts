export { SlipActions } from './SlipActions';
export { SlipView, type MakeSlip } from './SlipView';
