import { useEffect, useState } from 'react';

import { asMoney } from '@/lib/figure';
import type { Message } from '@/locales/message';
import { purchaseMessages } from '@/locales/screens/purchase';
import type { Billing, Price } from '@/services/billing';

/** Null until the store answers. Buying works without it, since the store's own sheet shows the price. */
export function usePrice(billing: Billing | undefined): Price | null {
  const [price, setPrice] = useState<Price | null>(null);
  useEffect(() => {
    billing?.getPrice().then(setPrice, () => setPrice(null));
  }, [billing]);
  return price;
}

export function appendPrice(label: Message, price: Price | null): Message {
  if (!price) return label;
  const currency = price.currency === 'CAD' ? undefined : price.currency;
  return purchaseMessages.labelWithPrice({ label, price: asMoney(price.amount, { currency }) });
}
