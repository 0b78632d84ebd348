import { dequal } from 'dequal/lite';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACE } from '@/constants/theme';

import { useFormatter } from '../FormatterProvider';
import type { FieldState } from './field-states';

/** The window width, at normal text size, from which two fields fit side by side. */
const MIN_PAIRING_WIDTH = 350;
/** A longer label could wrap in half a card, which would misalign the two boxes. */
const MAX_PAIRED_LABEL_LENGTH = 18;

export interface FieldGridProps {
  fields: readonly FieldState[];
  /** Keep its identity stable, or every field re-renders. */
  renderField: (field: FieldState) => ReactNode;
}

/** The keys of the fields that share a row: consecutive pairs among those that `canPair` accepts. */
function findPairedKeys(fields: readonly FieldState[], canPair: (field: FieldState) => boolean): Set<string> {
  const pairedKeys = new Set<string>();
  fields.forEach((field, index) => {
    const next = fields[index + 1];
    if (next && !pairedKeys.has(field.key) && canPair(field) && canPair(next)) pairedKeys.add(field.key).add(next.key);
  });
  return pairedKeys;
}

export function FieldGrid({ fields, renderField }: FieldGridProps) {
  const { width, fontScale } = useWindowDimensions();
  const { formatMessage } = useFormatter();
  const hasRoom = width / fontScale >= MIN_PAIRING_WIDTH;
  const pairedKeys = findPairedKeys(
    fields,
    ({ input, label }) => hasRoom && input.halfWidth === true && formatMessage(label).length <= MAX_PAIRED_LABEL_LENGTH,
  );
  return (
    <View style={styles.grid}>
      {fields.map((field) => (
        <FieldCell key={field.key} field={field} isPaired={pairedKeys.has(field.key)} renderField={renderField} />
      ))}
    </View>
  );
}

interface FieldCellProps extends Pick<FieldGridProps, 'renderField'> {
  field: FieldState;
  isPaired: boolean;
}

const FieldCell = memo(function FieldCell({ field, isPaired, renderField }: FieldCellProps) {
  return (
    <View testID={`field-${field.key}`} style={isPaired ? styles.halfCell : styles.fullCell}>
      {renderField(field)}
    </View>
  );
}, dequal);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACE.lg },
  fullCell: { width: '100%' },
  halfCell: { width: '48.5%' },
});
