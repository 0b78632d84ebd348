import { CATALOGUE } from '@/calculators/catalogue';
import { homeMessages } from '@/locales/screens/home';

import { useFormatter } from '../FormatterProvider';
import { createStyleHook, useTheme } from '../theme/theme';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { TextBox } from '../ui/TextBox';

export function SearchBox({ query, onChange }: { query: string; onChange: (query: string) => void }) {
  const { mutedText } = useTheme();
  const styles = useStyles();
  const { formatMessage } = useFormatter();
  return (
    <TextBox
      role="searchbox"
      label={homeMessages.searchLabel}
      placeholder={formatMessage(homeMessages.searchPlaceholder({ total: CATALOGUE.length }))}
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      enterKeyHint="search"
      prefix={<Icon name="search-outline" color={mutedText} />}
      suffix={
        query !== '' && (
          <IconButton
            icon="close-circle"
            color={mutedText}
            label={homeMessages.clearSearch}
            onPress={() => onChange('')}
          />
        )
      }
      style={styles.box}
    />
  );
}

const useStyles = createStyleHook((theme) => ({
  box: { paddingRight: 0, borderColor: theme.hairline, backgroundColor: theme.card },
}));
