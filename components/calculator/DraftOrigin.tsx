import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { calculatorMessages } from '@/locales/screens/calculator';
import rateVersion from '@/rates/version.json';
import type { Scenario } from '@/state/scenarios';

import { AppText } from '../ui/AppText';
import { Callout } from '../ui/Callout';
import { Icon } from '../ui/Icon';

/** Says where the form's figures came from: a saved scenario, or "My figures". */
export function DraftOrigin({ scenario, profileLabels }: { scenario: Scenario | undefined; profileLabels: string }) {
  if (!scenario && profileLabels === '') return null;
  const message = scenario
    ? calculatorMessages.openScenario({ name: scenario.name })
    : calculatorMessages.usedProfile({ fields: profileLabels });
  return (
    <>
      <View style={styles.row}>
        <Icon name={scenario ? 'bookmark' : 'person-circle-outline'} size={18} />
        <AppText variant="caption" content={message} style={styles.text} />
      </View>
      {scenario && scenario.rateVersion !== rateVersion.version && (
        <Callout tone="info" message={calculatorMessages.olderRates({ version: scenario.rateVersion })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.xs },
  text: { flex: 1 },
});
