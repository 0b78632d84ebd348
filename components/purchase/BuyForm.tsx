import { purchaseFailureMessages, purchaseMessages } from '@/locales/screens/purchase';
import { emailSchema } from '@/services/api-contract';
import type { Billing, Price } from '@/services/billing';
import { buyRemoveAds } from '@/state/purchase/purchase-actions';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { EmailField } from './EmailField';
import { appendPrice } from './use-price';
import { usePurchaseRequest } from './use-purchase-request';
import { useTextField } from './use-text-field';

interface BuyFormProps {
  apiUrl: string;
  billing: Billing;
  price: Price | null;
  onOpenRestore: () => void;
}

export function BuyForm({ apiUrl, billing, price, onOpenRestore }: BuyFormProps) {
  const emailField = useTextField(emailSchema, purchaseMessages.invalidEmail);
  const { activeRequest, failure, runRequest } = usePurchaseRequest();
  const isPaymentPending =
    failure === purchaseFailureMessages.paymentUnknown || failure === purchaseFailureMessages.declined;

  function submitPurchase() {
    const email = emailField.validate();
    if (email) void runRequest('buy', buyRemoveAds(apiUrl, billing, email));
  }

  return (
    <>
      <AppText content={purchaseMessages.offer} />
      <EmailField field={emailField} help={purchaseMessages.purchaseEmailHelp} onSubmit={submitPurchase} />
      {failure && <Callout tone="danger" message={failure} />}
      {isPaymentPending ? (
        <Button variant="primary" label={purchaseMessages.restorePurchase} onPress={onOpenRestore} />
      ) : (
        <Button
          variant="primary"
          label={appendPrice(purchaseMessages.buy, price)}
          busy={activeRequest === 'buy'}
          onPress={submitPurchase}
        />
      )}
    </>
  );
}
