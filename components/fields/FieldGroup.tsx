import { dequal } from 'dequal/lite';
import { memo, useState } from 'react';
import { View } from 'react-native';

import { describeInputs } from '@/calculators/model/describe-inputs';
import { SPACE } from '@/constants/theme';
import type { Formatter } from '@/lib/formatter';
import type { Message } from '@/locales/message';
import { reportMessages } from '@/locales/report';

import { useFormatter } from '../FormatterProvider';
import { createStyleHook, useTheme } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { type FieldState, isBlockingResult } from './field-states';
import { FieldGrid, type FieldGridProps } from './FieldGrid';

function summarizeFields(fields: readonly FieldState[], { formatFigure, formatMessage }: Formatter): string {
  // The fields are already filtered and labelled, so their conditions are not tested again.
  const inputs = Object.fromEntries(
    fields.map(({ key, input, label }) => [key, { ...input, label, showWhen: undefined, variants: undefined }]),
  );
  const values = Object.fromEntries(fields.map(({ key, value }) => [key, value]));
  return describeInputs(inputs, values)
    .map(({ label, figure }) => {
      if (figure.value === true) return formatMessage(label);
      // A chosen option reads on its own: "Monthly".
      if (figure.unit === 'text' && figure.value !== false) return formatFigure(figure);
      return formatMessage(reportMessages.labelledValue({ label, value: figure }));
    })
    .join(' · ');
}

/** A collapsible group of fields. It opens by itself when one of them blocks the result. */
export const FieldGroup = memo(function FieldGroup({
  title,
  fields,
  renderField,
}: FieldGridProps & { title: Message }) {
  const { mutedText } = useTheme();
  const styles = useStyles();
  const formatter = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen && fields.some(isBlockingResult)) setIsOpen(true);
  const summary = isOpen ? '' : summarizeFields(fields, formatter);

  return (
    <>
      <Touchable testID="field-group" aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.header}>
        <View style={styles.wording}>
          <AppText variant="strong" content={title} />
          {summary !== '' && (
            <AppText variant="caption" numberOfLines={3}>
              {summary}
            </AppText>
          )}
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color={mutedText} />
      </Touchable>
      {isOpen && (
        <View style={styles.fields}>
          <FieldGrid fields={fields} renderField={renderField} />
        </View>
      )}
    </>
  );
}, dequal);

const useStyles = createStyleHook((theme) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderColor: theme.hairline,
  },
  wording: { flex: 1 },
  fields: { paddingBottom: SPACE.lg },
}));
