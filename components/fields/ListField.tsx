import { type Draft, isRowList } from '@/calculators/model/draft';
import type { ListInput } from '@/calculators/model/inputs';
import { MAX_LIST_ROWS } from '@/calculators/model/limits';
import type { ReadContext } from '@/calculators/model/read-inputs';
import { fieldMessages } from '@/locales/screens/fields';
import { frameMessages } from '@/locales/screens/frame';

import { Button } from '../ui/Button';
import { FieldFrame } from '../ui/FieldFrame';
import { showSuccessToast } from '../ui/toast';
import { useStableCallback } from '../use-stable-callback';
import { type FieldState, getNestedErrors } from './field-states';
import { RowFields } from './RowFields';

interface ListFieldProps {
  field: FieldState;
  input: ListInput;
  context: ReadContext;
  onEdit: (changes: Draft) => void;
}

export function ListField({ field, input, context, onEdit }: ListFieldProps) {
  const { key, label, help, error, entry, isInitial, cellErrors = {} } = field;
  const rows = isRowList(entry) ? entry : [];

  const editRow = useStableCallback((rowIndex: number, changes: Draft) =>
    onEdit({ [key]: rows.map((row, index) => (index === rowIndex ? { ...row, ...changes } : row)) }),
  );
  const insertRow = useStableCallback((rowIndex: number, row: Draft) =>
    onEdit({ [key]: [...rows.slice(0, rowIndex), row, ...rows.slice(rowIndex)] }),
  );
  const removeRow = useStableCallback((rowIndex: number) => {
    onEdit({ [key]: rows.filter((_row, index) => index !== rowIndex) });
    showSuccessToast(fieldMessages.rowRemoved, {
      label: frameMessages.undo,
      onPress: () => insertRow(rowIndex, rows[rowIndex] ?? {}),
    });
  });

  return (
    <FieldFrame label={label} help={help} error={error}>
      {rows.map((row, rowIndex) => (
        <RowFields
          key={rowIndex}
          input={input}
          row={row}
          rowIndex={rowIndex}
          isExample={isInitial}
          errors={getNestedErrors(cellErrors, rowIndex)}
          context={context}
          onEditRow={editRow}
          onRemoveRow={rows.length > (input.minRows ?? 0) ? removeRow : undefined}
        />
      ))}
      {rows.length < (input.maxRows ?? MAX_LIST_ROWS) && (
        <Button icon="add" label={input.addLabel} onPress={() => insertRow(rows.length, {})} />
      )}
    </FieldFrame>
  );
}
