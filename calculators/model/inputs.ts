import type { IconName } from '@/constants/icons';
import type { ProvinceCode } from '@/constants/provinces';
import type { IsoDate } from '@/engine/dates';
import type { Cents } from '@/engine/money';
import type { DurationUnit } from '@/lib/figure';
import type { Message } from '@/locales/message';

// Declarations use the units that a person types: dollars and percentage points.
// Values passed to `compute` use cents and fractions.

/** An exact value, one of several, none of several, or a numeric range (in cents for money). */
export type ValueTest =
  | string
  | boolean
  | readonly string[]
  | { readonly not: readonly string[] }
  | { readonly atLeast?: number; readonly atMost?: number };

/** Tests on other inputs, by key. All tests of an object must hold; in an array, any one object must. */
export type Condition = Readonly<Record<string, ValueTest>> | readonly Readonly<Record<string, ValueTest>>[];

/** The "My figures" setting that an input starts from. */
export type ProfileKey =
  | 'income'
  | 'spouseIncome'
  | 'familyIncome'
  | 'hasSpouse'
  | 'birthYear'
  | 'age'
  | 'childCount'
  | 'childrenUnder6'
  | 'children6To17';

interface BaseInput {
  label: Message;
  help?: Message;
  /** Inputs with the same group fold away under that title. */
  group?: Message;
  /** A hidden input is not validated, and reads as its `default`, or as blank. */
  showWhen?: Condition;
  /** Alternative wording; the first variant whose condition holds applies. */
  variants?: readonly { when: Condition; label?: Message; help?: Message }[];
  /** Consecutive half-width inputs share a row when it is wide enough. */
  halfWidth?: boolean;
  profile?: ProfileKey;
}

/** With an `example` or a `default` the input is required. With neither it is optional and opens blank. */
interface InitialValue<Declared> {
  /** Stands in for a personal figure. It is cleared when the user arrives with figures of their own. */
  example?: Declared;
  /** An assumption that holds until the user changes it. */
  default?: Declared;
}

interface BaseNumberInput extends BaseInput, InitialValue<number> {
  /** Defaults to 0. A negative minimum adds a sign button to the field. */
  min?: number;
  max?: number;
  quickValues?: readonly number[];
  /** A blank optional input reads as null rather than 0. */
  nullable?: boolean;
  placeholder?: Message;
  /** A unit symbol shown inside the field, such as "km" or "/month". */
  suffix?: Message;
}

interface MoneyInput extends BaseNumberInput {
  type: 'money';
}

interface PercentInput extends BaseNumberInput {
  type: 'percent';
}

interface QuantityInput extends BaseNumberInput {
  type: 'integer' | 'decimal';
  unit?: DurationUnit | 'calendarYear';
  /** Adds minus and plus buttons that change the value by this much. */
  step?: number;
}

export type NumberInput = MoneyInput | PercentInput | QuantityInput;

export type AmountMode = 'amount' | 'percent';
export type AmountOrPercent = { mode: 'amount'; value: Cents } | { mode: 'percent'; value: number };

/** A blank optional input reads as an amount of zero. */
export interface AmountOrPercentInput extends BaseInput, InitialValue<{ mode: AmountMode; value: number }> {
  type: 'amountOrPercent';
  /** The money input that the percentage is of. With it, switching mode converts the value. */
  percentOf?: string;
  quickPercents?: readonly number[];
}

/** A blank optional date reads as null. */
export interface DateInput extends BaseInput, InitialValue<IsoDate | { daysFromToday: number }> {
  type: 'date';
  min?: IsoDate;
  max?: IsoDate;
  todayShortcut?: boolean;
}

export interface ChoiceOption {
  value: string;
  label: Message;
  /** Shown on tiles only. */
  description?: Message;
  icon?: IconName;
  /** When the chosen option is hidden, the input reads as its default, or else its first visible option. */
  showWhen?: Condition;
}

export interface ChoiceInput extends BaseInput {
  type: 'choice';
  options: readonly ChoiceOption[];
  default: string;
  /** Defaults to segments for up to three options and a picker for more. */
  control?: 'segments' | 'picker' | 'tiles';
  /** Adds a button that exchanges this input's value with that of the named choice. */
  swapWith?: string;
  /** Given the values before the option changes, returns those to fill in, such as a weight in the other unit. */
  convertValues?: (values: InputValues) => InputValues;
}

interface SwitchInput extends BaseInput {
  type: 'switch';
  default?: boolean;
}

interface ProvinceInput extends BaseInput {
  type: 'province';
  /** Defaults to the province in Settings. */
  default?: ProvinceCode;
}

/** Optional free text, such as the name of a row. */
export interface TextInput extends BaseInput {
  type: 'text';
  placeholder?: Message;
}

export type ScalarInput =
  NumberInput | AmountOrPercentInput | DateInput | ChoiceInput | SwitchInput | ProvinceInput | TextInput;

export type DeclaredValue = number | string | boolean | { mode: AmountMode; value: number } | { daysFromToday: number };

export interface ListInput extends BaseInput {
  type: 'list';
  /** A column's `showWhen` tests the other columns of its row. A new row starts from each column's initial value. */
  columns: Readonly<Record<string, ScalarInput>>;
  example?: readonly Readonly<Record<string, DeclaredValue>>[];
  /** Titles a row: "Debt" becomes "Debt 2". */
  rowLabel: Message;
  addLabel: Message;
  minRows?: number;
  maxRows?: number;
}

export type Input = ScalarInput | ListInput;
export type Inputs = Readonly<Record<string, Input>>;

type NullIfNullable<Declaration> = Declaration extends { nullable: true } ? null : never;

type ValueOf<Declaration extends Input> = {
  money: Cents | NullIfNullable<Declaration>;
  percent: number | NullIfNullable<Declaration>;
  integer: number | NullIfNullable<Declaration>;
  decimal: number | NullIfNullable<Declaration>;
  amountOrPercent: AmountOrPercent;
  date: Declaration extends { example: unknown } | { default: unknown } ? IsoDate : IsoDate | null;
  choice: Declaration extends ChoiceInput ? Declaration['options'][number]['value'] : never;
  switch: boolean;
  province: ProvinceCode;
  text: string;
  list: Declaration extends ListInput ? ValuesOf<Declaration['columns']>[] : never;
}[Declaration['type']];

/** The argument of `compute`, inferred from the declarations. */
export type ValuesOf<Declarations extends Inputs> = { [Key in keyof Declarations]: ValueOf<Declarations[Key]> };

export type ScalarValue = number | string | boolean | null | AmountOrPercent;
export type InputValue = ScalarValue | readonly Readonly<Record<string, ScalarValue>>[];

/** Validated, language-independent values: what scenarios store and links carry. */
export type InputValues = Readonly<Record<string, InputValue>>;

/** Declares inputs that several calculators share, keeping their literal types. */
export function defineInputs<const Declarations extends Inputs>(inputs: Declarations): Declarations {
  return inputs;
}

/** Builds a choice's options from the messages that have the same names as its values. */
export function createOptions<const Value extends string>(
  values: readonly Value[],
  labels: Readonly<Record<NoInfer<Value>, Message>>,
): { value: Value; label: Message }[] {
  return values.map((value) => ({ value, label: labels[value] }));
}
