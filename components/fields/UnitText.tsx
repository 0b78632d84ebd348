import { createStyleHook } from '../theme/theme';
import { AppText } from '../ui/AppText';

/** The "$", "%" or unit inside a field. */
export function UnitText({ children }: { children: string }) {
  const styles = useStyles();
  return (
    <AppText variant="strong" style={styles.unit}>
      {children}
    </AppText>
  );
}

const useStyles = createStyleHook((theme) => ({ unit: { flexShrink: 0, color: theme.accent } }));
