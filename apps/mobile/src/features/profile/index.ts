export { EmployeeCard } from './EmployeeCard';
