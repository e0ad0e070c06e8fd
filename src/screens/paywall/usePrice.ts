import { useEffect, useState } from 'react';
import type { PriceResult } from '../../services/billing';
import { useServices } from '../../state/AppContext';

/** `price` is null while the store is being asked. */
export function usePrice() {
  const { billing } = useServices();
  const [price, setPrice] = useState<PriceResult | null>(null);

  useEffect(() => {
    if (price === null) void billing.getPrice().then(setPrice);
  }, [billing, price]);

  return { price, reloadPrice: () => setPrice(null) };
}
