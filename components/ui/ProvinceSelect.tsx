import { useMemo } from 'react';

import { PROVINCE_CODES, type ProvinceCode } from '@/constants/provinces';
import { foldText } from '@/lib/fold-text';
import { provinceNames } from '@/locales/provinces';

import { useFormatter } from '../FormatterProvider';
import type { ChoiceControlProps } from './choice-control';
import { Select } from './Select';

export function ProvinceSelect(props: Omit<ChoiceControlProps<ProvinceCode>, 'options'>) {
  const { formatMessage } = useFormatter();
  const options = useMemo(
    () =>
      PROVINCE_CODES.map((value) => ({ value, label: provinceNames[value] })).sort((a, b) =>
        foldText(formatMessage(a.label)) < foldText(formatMessage(b.label)) ? -1 : 1,
      ),
    [formatMessage],
  );
  return <Select {...props} options={options} />;
}
