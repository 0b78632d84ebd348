import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';

import { RADIUS, SPACE } from '@/constants/theme';
import { purchaseMessages } from '@/locales/screens/purchase';

import { createStyleHook } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { FieldFrame } from '../ui/FieldFrame';
import { useReceipt } from './use-receipt';

/** Says that ads are removed, and shows the restore code. */
export function PurchaseConfirmation() {
  const receipt = useReceipt();
  return (
    <>
      <Callout tone="success" message={purchaseMessages.adsRemoved} />
      {receipt?.restoreCode ? (
        <RestoreCode restoreCode={receipt.restoreCode} email={receipt.email} />
      ) : (
        receipt && <AppText variant="caption" content={purchaseMessages.noCode} />
      )}
    </>
  );
}

function RestoreCode({ restoreCode, email }: { restoreCode: string; email: string }) {
  const styles = useStyles();
  const [copyStatus, setCopyStatus] = useState<'idle' | 'copied' | 'failed'>('idle');
  const groupedCode = restoreCode.replace(/(.{4})(?=.)/g, '$1-');

  async function copyCode() {
    const isCopied = await setStringAsync(groupedCode).catch(() => false);
    setCopyStatus(isCopied ? 'copied' : 'failed');
  }

  return (
    <>
      <FieldFrame
        label={purchaseMessages.restoreCode}
        help={purchaseMessages.keepCode({ email })}
        error={copyStatus === 'failed' ? purchaseMessages.copyFailed : undefined}
      >
        <AppText selectable testID="restore-code" variant="title" style={styles.code}>
          {groupedCode}
        </AppText>
      </FieldFrame>
      <Button
        icon={copyStatus === 'copied' ? 'checkmark-outline' : 'copy-outline'}
        label={copyStatus === 'copied' ? purchaseMessages.copied : purchaseMessages.copyCode}
        onPress={copyCode}
      />
    </>
  );
}

const useStyles = createStyleHook((theme) => ({
  code: {
    paddingVertical: SPACE.lg,
    borderRadius: RADIUS.md,
    backgroundColor: theme.inset,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: 1.5,
    textAlign: 'center',
  },
}));
