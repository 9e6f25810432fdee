export const MODULES = ['invoicing', 'pos', 'inventory', 'purchasing', 'hr'] as const;
export type Module = (typeof MODULES)[number];

/** Each permission with the module that must be on for it to count, and its label. */
export const PERMISSIONS = {
  'business.setup': { module: null, label: 'Set up the business and its people' },
  'catalogue.manage': { module: null, label: 'Edit products and customers' },
  'approve.own': { module: null, label: 'Decide their own requests' },
  'invoice.view': { module: 'invoicing', label: 'View invoices' },
  'invoice.draft': { module: 'invoicing', label: 'Draft invoices' },
  'invoice.issue': { module: 'invoicing', label: 'Issue and void invoices' },
  'payment.record': { module: 'invoicing', label: 'Record and reverse payments' },
  'pos.sell': { module: 'pos', label: 'Sell and run their own shift' },
  'pos.discount': { module: 'pos', label: 'Give discounts' },
  'pos.refund': { module: 'pos', label: 'Refund sales' },
  'pos.void': { module: 'pos', label: 'Void sales' },
  'pos.credit': { module: 'invoicing', label: 'Sell on credit' },
  'pos.manage': { module: 'pos', label: "Manage others' shifts and review sales" },
  'stock.view': { module: 'inventory', label: 'View stock' },
  'stock.draft': { module: 'inventory', label: 'Draft and submit warehouse documents' },
  'stock.post': { module: 'inventory', label: 'Post warehouse documents' },
  'capture.create': { module: 'purchasing', label: 'Capture bills and receipts' },
  'capture.review': { module: 'purchasing', label: 'Review captures and enter requests' },
  'approve.supplier_bill': { module: 'purchasing', label: 'Decide supplier bills' },
  'approve.procurement': { module: 'purchasing', label: 'Decide procurement requests' },
  'hr.manage': { module: 'hr', label: 'Manage employees, documents and tasks' },
  'payroll.prepare': { module: 'hr', label: 'Prepare payroll and answer its queries' },
  'approve.payroll': { module: 'hr', label: 'Approve pay runs and mark them paid' },
  'approve.leave': { module: 'hr', label: 'Decide leave requests' },
  'approve.profile': { module: 'hr', label: 'Decide profile changes' },
  'self.service': { module: 'hr', label: 'Use employee self-service' },
} as const satisfies Record<string, { module: Module | null; label: string }>;
export type Permission = keyof typeof PERMISSIONS;

export const isPermission = (name: string): name is Permission => Object.hasOwn(PERMISSIONS, name);

/** What a business membership can hold. Self-service belongs to employee memberships alone. */
export const BUSINESS_PERMISSIONS = Object.keys(PERMISSIONS)
  .filter(isPermission)
  .filter((name) => name !== 'self.service');

export const BUSINESS_ROLES = ['owner', 'manager', 'accountant', 'cashier', 'warehouse'] as const;
export type Role = (typeof BUSINESS_ROLES)[number] | 'employee';

export const ROLE_PERMISSIONS: Record<Role, readonly Permission[]> = {
  owner: BUSINESS_PERMISSIONS,
  manager: BUSINESS_PERMISSIONS.filter(
    (name) => name !== 'business.setup' && name !== 'approve.own',
  ),
  accountant: [
    'invoice.view',
    'invoice.draft',
    'payment.record',
    'capture.create',
    'capture.review',
    'payroll.prepare',
  ],
  cashier: ['pos.sell', 'stock.view'],
  warehouse: ['stock.view', 'stock.draft', 'capture.create'],
  employee: ['self.service'],
};

const INVOICE_WORK: readonly string[] = ['invoice.draft', 'invoice.issue', 'payment.record'];

/** Work on an invoice starts by opening it, so each kind of it includes viewing. */
export const withImplied = (held: string[]): string[] =>
  held.some((name) => INVOICE_WORK.includes(name)) ? [...held, 'invoice.view'] : held;

export interface Grants {
  permissions: readonly string[];
  modules: readonly string[];
}

/** True when any one of the permissions is held and its module is on. */
export function can(grants: Grants, ...anyOf: Permission[]): boolean {
  return anyOf.some((name) => {
    const { module } = PERMISSIONS[name];
    return grants.permissions.includes(name) && (!module || grants.modules.includes(module));
  });
}

/** Whoever picks products for a sale, an invoice or a warehouse document may read the catalogue. */
export const CATALOGUE_READERS: Permission[] = [
  'pos.sell',
  'stock.view',
  'stock.draft',
  'invoice.draft',
  'catalogue.manage',
];

export const NO_PERMISSION = "You don't have permission";
