import { createContext, useContext, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { COLORS } from '../theme';
import { useRuntime } from './RuntimeContext';

const ThemeContext = createContext(COLORS.light);

export const ThemeProvider = ({ children }) => {
  const { platform } = useRuntime();
  const theme = useSelector(state => state.settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  // The keyboard, pickers and share sheet follow the native color scheme.
  useEffect(() => {
    platform.setColorScheme(theme);
  }, [platform, theme]);

  const colors = COLORS[theme === 'system' ? systemScheme : theme];
  return <ThemeContext value={colors}>{children}</ThemeContext>;
};

export const useColors = () => useContext(ThemeContext);
