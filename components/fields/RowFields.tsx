import { dequal } from 'dequal/lite';
import { memo, useCallback } from 'react';
import { View } from 'react-native';

import type { Draft } from '@/calculators/model/draft';
import type { ListInput } from '@/calculators/model/inputs';
import { type InputErrors, type ReadContext, readInputs } from '@/calculators/model/read-inputs';
import { SPACE } from '@/constants/theme';
import { fieldMessages } from '@/locales/screens/fields';

import { useFormatter } from '../FormatterProvider';
import { createStyleHook, useTheme } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { type FieldState, listFieldStates } from './field-states';
import { FieldGrid } from './FieldGrid';
import { ScalarField } from './ScalarField';

interface RowFieldsProps {
  input: ListInput;
  row: Draft;
  rowIndex: number;
  isExample: boolean;
  errors: InputErrors;
  context: ReadContext;
  onEditRow: (rowIndex: number, changes: Draft) => void;
  onRemoveRow: ((rowIndex: number) => void) | undefined;
}

/** One row of a list input. */
export const RowFields = memo(function RowFields(props: RowFieldsProps) {
  const { input, row, rowIndex, isExample, errors, context, onEditRow, onRemoveRow } = props;
  const { mutedText } = useTheme();
  const styles = useStyles();
  const { formatMessage } = useFormatter();
  const renderField = useCallback(
    (field: FieldState) => (
      <ScalarField
        field={{ ...field, isInitial: field.isInitial || isExample }}
        onEdit={(changes) => onEditRow(rowIndex, changes)}
      />
    ),
    [isExample, onEditRow, rowIndex],
  );
  const title = fieldMessages.rowTitle({ label: input.rowLabel, number: rowIndex + 1 });
  const { values } = readInputs(input.columns, row, context);
  const fields = listFieldStates(input.columns, row, { values, errors, report: null }, context);

  return (
    <View role="group" aria-label={formatMessage(title)} style={styles.row}>
      <View style={styles.header}>
        <AppText variant="strong" content={title} style={styles.title} />
        {onRemoveRow && (
          <IconButton
            icon="trash-outline"
            color={mutedText}
            label={fieldMessages.removeRow({ row: title })}
            onPress={() => onRemoveRow(rowIndex)}
          />
        )}
      </View>
      <FieldGrid fields={fields} renderField={renderField} />
    </View>
  );
}, dequal);

const useStyles = createStyleHook((theme) => ({
  row: { paddingBottom: SPACE.md, borderTopWidth: 1, borderColor: theme.hairline },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingVertical: SPACE.md, color: theme.accent },
}));
