export { InvoiceCard } from './InvoiceCard';
