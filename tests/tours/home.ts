import { openTab, see } from '../harness/steps';

const LAST_TO_LOAD = {
  owner: /^INV-/,
  manager: /^INV-/,
  accountant: /^INV-/,
  cashier: /on your shifts/,
  warehouse: 'Nothing to upload',
};

export const tours = Object.entries(LAST_TO_LOAD).map(([role, text]) => ({
  name: `home-${role}`,
  login: role,
  role,
  async walk(page, stop) {
    await openTab(page, 'Home');
    await see(page, text);
    await stop('home');
  },
}));
