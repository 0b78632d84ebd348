import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Draft } from '@/calculators/model/draft';
import type { Inputs, InputValues } from '@/calculators/model/inputs';
import type { ReadContext } from '@/calculators/model/read-inputs';
import type { Calculation } from '@/calculators/model/run-calculator';
import { SPACE } from '@/constants/theme';
import type { Message } from '@/locales/message';

import { useStableCallback } from '../use-stable-callback';
import { type FieldState, listFieldStates } from './field-states';
import { FieldGrid } from './FieldGrid';
import { FieldGroup } from './FieldGroup';
import { ListField } from './ListField';
import { ScalarField } from './ScalarField';

interface InputFormProps {
  inputs: Inputs;
  draft: Draft;
  calculation: Calculation;
  context: ReadContext;
  onEdit: (changes: Draft) => void;
}

function listGroups(fields: readonly FieldState[]): { title: Message; fields: FieldState[] }[] {
  const titlesByKey = new Map(fields.flatMap(({ input }) => (input.group ? [[input.group.key, input.group]] : [])));
  return [...titlesByKey].map(([key, title]) => ({
    title,
    fields: fields.filter(({ input }) => input.group?.key === key),
  }));
}

/** Adds the values of `convertValues` for each choice whose option differs in `changes`. */
function addConvertedValues(changes: Draft, inputs: Inputs, values: InputValues): Draft {
  return Object.entries(changes).reduce((merged, [key, entry]) => {
    const input = inputs[key];
    return input?.type === 'choice' && entry !== values[key] ? { ...input.convertValues?.(values), ...merged } : merged;
  }, changes);
}

/** Renders any set of input declarations: ungrouped fields first, then the collapsible groups. */
export function InputForm({ inputs, draft, calculation, context, onEdit }: InputFormProps) {
  const fields = listFieldStates(inputs, draft, calculation, context);
  const groups = listGroups(fields);
  const editScalar = useStableCallback((changes: Draft) =>
    onEdit(addConvertedValues(changes, inputs, calculation.values)),
  );

  const renderField = useCallback(
    (field: FieldState) =>
      field.input.type === 'list' ? (
        <ListField field={field} input={field.input} context={context} onEdit={onEdit} />
      ) : (
        <ScalarField field={field} onEdit={editScalar} />
      ),
    [context, onEdit, editScalar],
  );

  return (
    <>
      <FieldGrid fields={fields.filter(({ input }) => !input.group)} renderField={renderField} />
      {groups.length > 0 && (
        <View style={styles.groups}>
          {groups.map((group) => (
            <FieldGroup key={group.title.key} {...group} renderField={renderField} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ groups: { marginTop: SPACE.xs, marginBottom: -SPACE.md } });
