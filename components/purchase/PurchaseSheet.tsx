import { frameMessages } from '@/locales/screens/frame';
import { purchaseMessages } from '@/locales/screens/purchase';
import type { Billing, Price } from '@/services/billing';
import { selectEntitlement } from '@/state/entitlement';
import { useAppSelector } from '@/state/hooks';

import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { BuyForm } from './BuyForm';
import { PurchaseConfirmation } from './PurchaseConfirmation';
import { RestoreForm } from './RestoreForm';

const TITLES = { buy: purchaseMessages.removeAds, restore: purchaseMessages.restorePurchase };

interface PurchaseSheetProps {
  form: keyof typeof TITLES;
  apiUrl: string;
  billing: Billing | undefined;
  price: Price | null;
  onOpenRestore: () => void;
  onClose: () => void;
}

/** Buying and restoring share one modal, because iOS cannot present a modal while another is closing. */
export function PurchaseSheet(props: PurchaseSheetProps) {
  return (
    <Sheet title={TITLES[props.form]} closesOnBackdrop={false} onClose={props.onClose}>
      <SheetContent {...props} />
    </Sheet>
  );
}

function SheetContent({ form, apiUrl, billing, price, onOpenRestore, onClose }: PurchaseSheetProps) {
  const { removeAds } = useAppSelector(selectEntitlement);
  if (removeAds) {
    return (
      <>
        <PurchaseConfirmation />
        <Button variant="primary" label={frameMessages.done} onPress={onClose} />
      </>
    );
  }
  if (form === 'buy' && billing) {
    return <BuyForm apiUrl={apiUrl} billing={billing} price={price} onOpenRestore={onOpenRestore} />;
  }
  return <RestoreForm apiUrl={apiUrl} billing={billing} />;
}
