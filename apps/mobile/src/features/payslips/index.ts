export { PayslipFigures, PayslipPdf, PayTotals, payPill, Questions } from './Payslip';
