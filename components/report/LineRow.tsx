import { dequal } from 'dequal/lite';
import { router } from 'expo-router';
import { memo, useState } from 'react';
import { View } from 'react-native';

import type { Line, Working } from '@/calculators/model';
import { getSignedFigure } from '@/calculators/model/report-content';
import type { ProvinceCode } from '@/constants/provinces';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '@/constants/theme';
import { rateGroupNames } from '@/locales/rate-groups';
import { calculatorMessages } from '@/locales/screens/calculator';
import rateVersion from '@/rates/version.json';

import { createStyleHook } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { TextButton } from '../ui/TextButton';
import { Touchable } from '../ui/Touchable';
import { FigureRow } from './FigureRow';

interface LineRowProps {
  line: Line;
  hasDivider: boolean;
  /** The province whose rates the working links to. */
  province: ProvinceCode;
}

export const LineRow = memo(function LineRow({ line, hasDivider, province }: LineRowProps) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { working } = line;

  const content = (
    <FigureRow figure={getSignedFigure(line)}>
      <View style={styles.shrinking}>
        <AppText variant={line.role === 'total' ? 'strong' : 'body'} content={line.label} />
        {line.note && <AppText variant="caption" content={line.note} />}
      </View>
      {working && <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} />}
    </FigureRow>
  );

  return (
    <View testID={`line-${line.key}`} style={hasDivider && styles.divider}>
      {working ? (
        <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.row}>
          {content}
        </View>
      )}
      {working && isOpen && <WorkingPanel working={working} province={province} />}
    </View>
  );
}, dequal);

function WorkingPanel({ working: { steps, rateGroup }, province }: { working: Working; province: ProvinceCode }) {
  const styles = useStyles();
  return (
    <View style={[styles.working, rateGroup && styles.linkedWorking]}>
      {steps.map(({ label, figure }, index) => (
        <FigureRow key={index} small figure={figure}>
          <AppText variant="small" content={label} style={styles.shrinking} />
        </FigureRow>
      ))}
      {rateGroup && (
        <TextButton
          role="link"
          icon="arrow-forward"
          label={calculatorMessages.ratesLink({ group: rateGroupNames[rateGroup], year: rateVersion.taxYear })}
          onPress={() => router.push({ pathname: '/rates', params: { group: rateGroup, province } })}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((theme) => ({
  divider: { borderTopWidth: 1, borderColor: theme.hairline },
  row: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: SPACE.sm },
  shrinking: { flexShrink: 1 },
  working: { gap: 6, marginBottom: SPACE.md, padding: SPACE.md, borderRadius: RADIUS.md, backgroundColor: theme.inset },
  linkedWorking: { paddingBottom: 0 },
}));
