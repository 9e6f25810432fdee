import { useState } from 'react';
import { FlatList, View } from 'react-native';

import { useBackKey } from '@/components/layout/use-back-key';
import { useTill } from '@/providers/workspace';
import { useColours, useSizeClass } from '@/theme';

import { Banner } from './Banner';
import { CartBar } from './CartBar';
import { CartPanel } from './CartPanel';
import { CartSheet, SheetList } from './CartSheet';
import { MessageContext, ReportContext, type Message } from './messages';
import { Payment } from './Payment';
import { Products } from './Products';
import { Receipt } from './Receipt';
import { Scanning } from './scanning';
import { Unconfirmed } from './Unconfirmed';

import type { Refusal } from '@companion/core';
import type { PriceChange } from '@companion/till';

const SILENCE: Message = {};

/** The till during a shift: products and cart, then payment, then the receipt. */
export function Counter() {
  const size = useSizeClass();
  const phone = size === 'phone';
  const { border, card } = useColours();
  const receipt = useTill(({ selling }) => selling.receipt);
  const stuck = useTill(({ ledger, turn }) => !!ledger.unconfirmed && !turn.taken);
  const empty = useTill(({ cart }) => cart.empty);
  const [paying, setPaying] = useState(false);
  const [cartOpen, setCartOpen] = useState(false);
  const [waited, setWaited] = useState(false);
  const [message, setMessage] = useState(SILENCE);
  const unconfirmed = useTill(({ ledger }) => !!ledger.unconfirmed) && (stuck || waited);
  if (unconfirmed !== waited) setWaited(unconfirmed);
  if (empty && (paying || cartOpen)) {
    setPaying(false);
    setCartOpen(false);
  }

  const report = (refusal?: Refusal, changes?: PriceChange[]): void =>
    setMessage(refusal || changes ? { refusal, changes } : SILENCE);
  function step(toPayment: boolean): void {
    report();
    setCartOpen(false);
    setPaying(toPayment);
  }
  useBackKey(cartOpen ? () => setCartOpen(false) : paying ? () => step(false) : undefined);
  const pay = paying ? undefined : () => step(true);
  function showCart(): void {
    report();
    setCartOpen(true);
  }
  const openCart = phone ? showCart : undefined;

  return (
    <ReportContext value={report}>
      <MessageContext value={message}>
        <Scanning blocked={paying || unconfirmed}>
          <Banner />
          {receipt ? (
            <Receipt key={receipt.record.id} {...receipt} />
          ) : unconfirmed ? (
            <Unconfirmed />
          ) : (
            <View style={{ flex: 1, flexDirection: phone ? 'column' : 'row' }}>
              {paying ? <Payment back={() => step(false)} openCart={openCart} /> : <Products />}
              {openCart ? (
                pay && <CartBar openCart={openCart} pay={pay} quiet={cartOpen} />
              ) : (
                <View
                  style={{
                    width: size === 'wide' ? 340 : 290,
                    borderLeftWidth: 1,
                    borderColor: border,
                    backgroundColor: card,
                  }}
                >
                  <CartPanel List={FlatList} pay={pay} />
                </View>
              )}
            </View>
          )}
          {cartOpen && phone && (
            <CartSheet onClose={() => setCartOpen(false)}>
              <CartPanel List={SheetList} pay={pay} close={() => setCartOpen(false)} />
            </CartSheet>
          )}
        </Scanning>
      </MessageContext>
    </ReportContext>
  );
}
