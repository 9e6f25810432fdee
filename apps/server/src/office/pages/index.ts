import { businessPages } from './business';
import { capturePages } from './captures';
import { customerPages } from './customers';
import { documentPages } from './documents';
import { employeePages } from './employees';
import { exportPages } from './exports';
import { homePage } from './home';
import { invoicePages } from './invoices';
import { payRunImportPages } from './pay-run-import';
import { payRunPages } from './pay-runs';
import { payslipPages } from './payslips';
import { peoplePages } from './people';
import { placePages } from './places';
import { productImportPages } from './product-import';
import { productPages } from './products';
import { requestPages } from './requests';
import { taskPages } from './tasks';

export { entryPages as OPEN_PAGES } from './entry';

/** In the menu's order. A fixed path comes before an `:id` that would match it. */
const pages = [
  productImportPages,
  productPages,
  customerPages,
  invoicePages,
  capturePages,
  requestPages,
  exportPages,
  employeePages,
  payRunPages,
  payRunImportPages,
  payslipPages,
  documentPages,
  taskPages,
  businessPages,
  placePages,
  peoplePages,
].flat();

export const PAGES = [homePage(pages), ...pages];
