import { StyleSheet, View } from 'react-native';

import { describeInputs } from '@/calculators/model/describe-inputs';
import type { Draft } from '@/calculators/model/draft';
import type { Inputs, InputValues } from '@/calculators/model/inputs';
import type { ReadContext } from '@/calculators/model/read-inputs';
import type { Calculation } from '@/calculators/model/run-calculator';
import { SPACE } from '@/constants/theme';
import type { Formatter } from '@/lib/formatter';
import type { Message } from '@/locales/message';
import { reportMessages } from '@/locales/report';

import { useFormatter } from '../FormatterProvider';
import { useStableCallback } from '../use-stable-callback';
import { type FieldState, isBlockingResult, listFieldStates } from './field-states';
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

function summarizeFields(
  fields: readonly FieldState[],
  values: InputValues,
  { formatFigure, formatMessage }: Formatter,
): string {
  const inputs = Object.fromEntries(fields.map(({ key, input }) => [key, input]));
  return describeInputs(inputs, values)
    .map(({ label, figure }) => {
      if (figure.value === true) return formatMessage(label);
      // A chosen option reads on its own: "Monthly".
      if (figure.unit === 'text' && figure.value !== false) return formatFigure(figure);
      return formatMessage(reportMessages.labelledValue({ label, value: figure }));
    })
    .join(' · ');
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
  const formatter = useFormatter();
  const fields = listFieldStates(inputs, draft, calculation, context);
  const groups = listGroups(fields);
  const editScalar = useStableCallback((changes: Draft) =>
    onEdit(addConvertedValues(changes, inputs, calculation.values)),
  );

  function renderField(field: FieldState) {
    return field.input.type === 'list' ? (
      <ListField field={field} input={field.input} context={context} onEdit={onEdit} />
    ) : (
      <ScalarField field={field} onEdit={editScalar} />
    );
  }

  return (
    <>
      <FieldGrid fields={fields.filter(({ input }) => !input.group)} renderField={renderField} />
      {groups.length > 0 && (
        <View style={styles.groups}>
          {groups.map((group) => (
            <FieldGroup
              key={group.title.key}
              title={group.title}
              summary={summarizeFields(group.fields, calculation.values, formatter)}
              hasBlockingField={group.fields.some(isBlockingResult)}
            >
              <FieldGrid fields={group.fields} renderField={renderField} />
            </FieldGroup>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ groups: { marginTop: SPACE.xs, marginBottom: -SPACE.md } });
