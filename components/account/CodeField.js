import { StyleSheet } from 'react-native';
import { FONTS } from '../../theme';
import TextField from '../common/TextField';

const CodeField = props => (
  <TextField autoFocus autoCorrect={false} style={styles.code} {...props} />
);

const styles = StyleSheet.create({
  code: {
    fontFamily: FONTS.bold,
    fontSize: 24,
    letterSpacing: 4,
    textAlign: 'center',
  },
});

export default CodeField;
