import { createOptions } from '@/calculators/model';
import { reportMessages } from '@/locales/report';
import { settingsMessages } from '@/locales/screens/settings';
import { useAppSelector } from '@/state/hooks';
import { selectSettings, type Settings, updateSettings } from '@/state/settings';

import { Card } from '../ui/Card';
import { FieldFrame } from '../ui/FieldFrame';
import { ProvinceSelect } from '../ui/ProvinceSelect';
import { Segments } from '../ui/Segments';
import { Select } from '../ui/Select';
import { SwitchRow } from '../ui/SwitchRow';
import { usePersist } from '../use-persist';
import { SettingsHeading } from './SettingsHeading';

const LANGUAGE_OPTIONS = createOptions(['en', 'fr', 'system'], settingsMessages);
const THEME_OPTIONS = createOptions(['light', 'dark', 'system'], settingsMessages);
const NUMBER_FORMAT_OPTIONS = [
  { value: 'language', label: settingsMessages.followLanguage },
  { value: 'en', label: settingsMessages.englishNumbers },
  { value: 'fr', label: settingsMessages.frenchNumbers },
] as const;

export function PreferencesCard() {
  const persist = usePersist();
  const settings = useAppSelector(selectSettings);

  function bindSetting<Name extends keyof Settings>(name: Name) {
    return {
      value: settings[name],
      onChange: (value: Settings[Name]) => void persist(updateSettings({ [name]: value })),
    };
  }

  return (
    <Card>
      <SettingsHeading icon="options-outline" title={settingsMessages.preferences} />
      <FieldFrame label={settingsMessages.language}>
        <Segments label={settingsMessages.language} options={LANGUAGE_OPTIONS} {...bindSetting('language')} />
      </FieldFrame>
      <FieldFrame label={reportMessages.province}>
        <ProvinceSelect label={reportMessages.province} {...bindSetting('province')} />
      </FieldFrame>
      <FieldFrame label={settingsMessages.numberFormat}>
        <Select
          label={settingsMessages.numberFormat}
          options={NUMBER_FORMAT_OPTIONS}
          {...bindSetting('numberFormat')}
        />
      </FieldFrame>
      <FieldFrame label={settingsMessages.theme}>
        <Segments label={settingsMessages.theme} options={THEME_OPTIONS} {...bindSetting('theme')} />
      </FieldFrame>
      <SwitchRow label={settingsMessages.haptics} help={settingsMessages.hapticsHelp} {...bindSetting('haptics')} />
    </Card>
  );
}
