import { useColorScheme } from 'react-native';
import { useSettings } from '../../hooks/useSettings';
import ThemeScope from '../common/ThemeScope';

/** Applies the appearance setting, which follows the system by default. */
export default function AppTheme({ children }) {
  const appearance = useSettings((settings) => settings.appearance);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return <ThemeScope isDark={scheme === 'dark'}>{children}</ThemeScope>;
}
