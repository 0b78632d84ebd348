import { useState } from 'react';

import { adMessages } from '@/locales/screens/ads';
import { purchaseMessages } from '@/locales/screens/purchase';
import { selectEntitlement } from '@/state/entitlement';
import { useAppSelector } from '@/state/hooks';
import { updateSettings } from '@/state/settings';

import { PendingPurchaseNotice } from '../purchase/PendingPurchaseNotice';
import { PurchaseConfirmation } from '../purchase/PurchaseConfirmation';
import { PurchaseSheet } from '../purchase/PurchaseSheet';
import { appendPrice, usePrice } from '../purchase/use-price';
import { useServices } from '../services-context';
import { SettingsHeading } from '../settings/SettingsHeading';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SwitchRow } from '../ui/SwitchRow';
import { usePersist } from '../use-persist';
import { RewardedVideo } from './RewardedVideo';
import { useAdConsent } from './use-ad-consent';

/** The Ads section of Settings. An app without ads has none. */
export function AdsCard() {
  const { adProvider, apiUrl, billing } = useServices();
  const { removeAds } = useAppSelector(selectEntitlement);
  const price = usePrice(billing);
  const [openForm, setOpenForm] = useState<'buy' | 'restore' | null>(null);
  if (!adProvider) return null;

  return (
    <Card testID="ads-card">
      <SettingsHeading icon="megaphone-outline" title={adMessages.title} />
      {removeAds ? (
        <PurchaseConfirmation />
      ) : (
        <>
          <AppText variant="caption" content={adMessages.help} />
          {apiUrl && billing && !openForm ? <PendingPurchaseNotice /> : null}
          {apiUrl && billing ? (
            <Button
              variant="primary"
              label={appendPrice(purchaseMessages.removeAds, price)}
              onPress={() => setOpenForm('buy')}
            />
          ) : null}
          {apiUrl ? (
            <Button
              icon="key-outline"
              label={purchaseMessages.restorePurchase}
              onPress={() => setOpenForm('restore')}
            />
          ) : null}
          <RewardedVideo adProvider={adProvider} />
          <ConsentSwitch />
        </>
      )}
      {apiUrl && openForm ? (
        <PurchaseSheet
          form={openForm}
          apiUrl={apiUrl}
          billing={billing}
          price={price}
          onOpenRestore={() => setOpenForm('restore')}
          onClose={() => setOpenForm(null)}
        />
      ) : null}
    </Card>
  );
}

function ConsentSwitch() {
  const persist = usePersist();
  const { allowsPersonalization } = useAdConsent();
  return (
    <SwitchRow
      label={adMessages.consent}
      help={adMessages.consentHelp}
      value={allowsPersonalization}
      onChange={(isGranted) => void persist(updateSettings({ adConsent: isGranted ? 'granted' : 'denied' }))}
    />
  );
}
