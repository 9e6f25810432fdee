import type { Cart } from './cart';
import type { Catalogue } from './catalogue';
import type { TrustedClock } from './clock';
import type { Ledger } from './ledger';
import type { Ports } from './ports';

export interface Parts {
  ports: Ports;
  ledger: Ledger;
  clock: TrustedClock;
  catalogue: Catalogue;
  cart: Cart;
  changed(): void;
}
