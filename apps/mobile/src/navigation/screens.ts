import { APPROVERS, can, type Membership, type Permission } from '@companion/core';

import type { IconName } from '@/components/Icon';

export interface ScreenInfo {
  title: string;
  icon: IconName;
  /** Both kinds of workspace have it, unless one is named. */
  kind?: Membership['kind'];
  /** Any one of these opens it. */
  needs?: Permission[];
  /** Makes it a tab, with this icon when active. */
  activeIcon?: IconName;
  /** Lists it on More, under this heading. */
  group?: 'Work' | 'Till' | 'This device';
  /** The tab that it belongs to, if that is not More. */
  under?: 'pos';
}

const business = (title: string, icon: IconName, rest: Partial<ScreenInfo>): ScreenInfo => ({
  title,
  icon,
  kind: 'business',
  ...rest,
});
const employee = (title: string, icon: IconName, rest: Partial<ScreenInfo>): ScreenInfo => ({
  title,
  icon,
  kind: 'employee',
  needs: ['self.service'],
  ...rest,
});

/** Every screen of a workspace, by its address. Tabs, More, the guard and the sweeps all read this. */
export const SCREENS = {
  home: business('Home', 'home-outline', { activeIcon: 'home' }),
  sales: business('Sales', 'document-text-outline', {
    activeIcon: 'document-text',
    needs: ['invoice.view'],
  }),
  pos: business('POS', 'cart-outline', { activeIcon: 'cart', needs: ['pos.sell'] }),
  stock: business('Stock', 'cube-outline', { activeIcon: 'cube', needs: ['stock.view'] }),
  more: business('More', 'grid-outline', { activeIcon: 'grid' }),

  approvals: business('Approvals', 'checkmark-done-outline', { group: 'Work', needs: APPROVERS }),
  captures: business('Captures', 'camera-outline', {
    group: 'Work',
    needs: ['capture.create', 'capture.review'],
  }),
  warehouse: business('Warehouse', 'file-tray-stacked-outline', {
    group: 'Work',
    needs: ['stock.draft', 'stock.post'],
  }),
  hr: business('HR & Payroll', 'people-outline', {
    group: 'Work',
    needs: ['hr.manage', 'payroll.prepare', 'approve.payroll', 'approve.leave', 'approve.profile'],
  }),
  shift: business('This shift', 'cash-outline', { under: 'pos', needs: ['pos.sell'] }),
  history: business('Sale history', 'receipt-outline', {
    group: 'Till',
    needs: ['pos.sell', 'pos.manage', 'pos.refund', 'pos.void'],
  }),
  shifts: business('Shifts', 'time-outline', { group: 'Till', needs: ['pos.sell', 'pos.manage'] }),
  review: business('Sales to review', 'flag-outline', { group: 'Till', needs: ['pos.manage'] }),
  printers: business('Printers', 'print-outline', {
    group: 'This device',
    needs: ['pos.sell', 'pos.manage'],
  }),
  sync: business('Sync centre', 'sync-outline', { group: 'This device' }),
  settings: { title: 'Settings', icon: 'settings-outline', group: 'This device' },

  payslips: employee('Payslips', 'wallet-outline', { activeIcon: 'wallet' }),
  leave: employee('Leave', 'calendar-outline', { activeIcon: 'calendar' }),
  documents: employee('Documents', 'folder-outline', { activeIcon: 'folder' }),
  tasks: employee('Tasks', 'checkbox-outline', { activeIcon: 'checkbox' }),
  profile: employee('Profile', 'person-outline', { activeIcon: 'person' }),
  notifications: employee('Notifications', 'notifications-outline', {}),
} satisfies Record<string, ScreenInfo>;

export type ScreenName = keyof typeof SCREENS;

export const isScreen = (name: string): name is ScreenName => Object.hasOwn(SCREENS, name);

export function mayOpen(membership: Membership, name: ScreenName): boolean {
  const { kind = membership.kind, needs }: ScreenInfo = SCREENS[name];
  return kind === membership.kind && (!needs || can(membership, ...needs));
}

export const screensOf = (membership: Membership): (ScreenInfo & { name: ScreenName })[] =>
  Object.keys(SCREENS)
    .filter(isScreen)
    .filter((name) => mayOpen(membership, name))
    .map((name) => ({ ...SCREENS[name], name }));

/** The tab that is lit while a screen is open, and that its arrow leads back to. */
export function tabOf(membership: Membership, name: ScreenName): ScreenName {
  const { activeIcon, under }: ScreenInfo = SCREENS[name];
  if (activeIcon) return name;
  return under ?? (membership.kind === 'business' ? 'more' : 'profile');
}
