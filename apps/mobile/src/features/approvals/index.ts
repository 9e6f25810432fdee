export { ApprovalQueue } from './ApprovalsScreen';
export { Outcome, requestPill } from './Outcome';
