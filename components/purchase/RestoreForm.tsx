import { purchaseMessages } from '@/locales/screens/purchase';
import { emailSchema, RESTORE_CODE_LENGTH, restoreCodeSchema } from '@/services/api-contract';
import type { Billing } from '@/services/billing';
import { recoverPurchase, redeemReceipt } from '@/state/purchase/purchase-actions';

import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { FieldFrame } from '../ui/FieldFrame';
import { TextBox } from '../ui/TextBox';
import { EmailField } from './EmailField';
import { usePurchaseRequest } from './use-purchase-request';
import { useReceipt } from './use-receipt';
import { useTextField } from './use-text-field';

export function RestoreForm({ apiUrl, billing }: { apiUrl: string; billing: Billing | undefined }) {
  const codeField = useTextField(restoreCodeSchema, purchaseMessages.invalidCode({ length: RESTORE_CODE_LENGTH }));
  const emailField = useTextField(emailSchema, purchaseMessages.invalidEmail);
  const { activeRequest, failure, runRequest } = usePurchaseRequest();
  // A failed request can create or delete the pending receipt.
  const pendingReceipt = useReceipt(failure);

  function restoreWithCode() {
    const restoreCode = codeField.validate();
    const email = emailField.validate();
    if (restoreCode && email) void runRequest('restore', redeemReceipt(apiUrl, { restoreCode, email }));
  }

  function restoreWithoutCode() {
    const email = pendingReceipt?.email ?? emailField.validate();
    if (billing && email) void runRequest('recover', recoverPurchase(apiUrl, billing, email));
  }

  const recoverButtonProps = { busy: activeRequest === 'recover', onPress: restoreWithoutCode };
  return (
    <>
      {billing && pendingReceipt && (
        <>
          <Callout tone="info" message={purchaseMessages.pending} />
          <Button variant="primary" label={purchaseMessages.finishPurchase} {...recoverButtonProps} />
        </>
      )}
      <FieldFrame label={purchaseMessages.restoreCode} help={purchaseMessages.restoreCodeHelp} error={codeField.error}>
        <TextBox
          {...codeField.inputProps}
          label={purchaseMessages.restoreCode}
          autoCapitalize="characters"
          spellCheck={false}
        />
      </FieldFrame>
      <EmailField field={emailField} help={purchaseMessages.restoreEmailHelp} onSubmit={restoreWithCode} />
      {failure && <Callout tone="danger" message={failure} />}
      <Button
        variant={pendingReceipt ? 'secondary' : 'primary'}
        label={purchaseMessages.restore}
        busy={activeRequest === 'restore'}
        onPress={restoreWithCode}
      />
      {billing && !pendingReceipt && <Button label={purchaseMessages.restoreWithoutCode} {...recoverButtonProps} />}
    </>
  );
}
