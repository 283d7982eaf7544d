import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '../../context/ThemeContext';

const Spinner = () => {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={useColors().primary}
      style={styles.spinner}
    />
  );
};

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: 24 },
});

export default Spinner;
