import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { openAppliance } from '../../services/selectionService';
import AppText from '../common/AppText';
import SummaryButton from '../common/SummaryButton';
import ApplianceIllustration from '../illustrations/ApplianceIllustration';
import { STATUS_COLORS } from '../timer/statusColors';

export const CARD_PADDING = 14;

/** The pressable surface of a card. */
const CardBody = ({ appliance, status, spokenParts, children }) => {
  const dispatch = useDispatch();
  return (
    <SummaryButton
      spokenParts={[appliance.name, ...spokenParts]}
      fill={STATUS_COLORS[status].surface}
      style={styles.body}
      onPress={() => dispatch(openAppliance(appliance.id))}
    >
      <AppText variant="strong" style={styles.name}>
        {appliance.name}
      </AppText>
      {children}
      <View style={styles.illustration}>
        <ApplianceIllustration
          type={appliance.type}
          customIcon={appliance.customIcon}
          size={94}
          isRunning={status === 'running'}
        />
      </View>
    </SummaryButton>
  );
};

const styles = StyleSheet.create({
  body: {
    minHeight: 196,
    padding: CARD_PADDING,
    paddingBottom: 6,
  },
  name: { fontSize: 16, lineHeight: 22, marginBottom: 1 },
  illustration: { flexGrow: 1, justifyContent: 'flex-end', marginLeft: -6 },
});

export default CardBody;
