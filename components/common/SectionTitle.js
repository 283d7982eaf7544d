import { StyleSheet } from 'react-native';
import AppText from './AppText';

const SectionTitle = ({ isInPanel, children }) => (
  <AppText
    role="heading"
    aria-level={2}
    variant="section"
    style={!isInPanel && styles.standalone}
  >
    {children}
  </AppText>
);

const styles = StyleSheet.create({
  standalone: { marginTop: 4, marginHorizontal: 4 },
});

export default SectionTitle;
