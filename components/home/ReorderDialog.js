import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useLayout } from '../../context/LayoutContext';
import { moveAppliance } from '../../services/applianceService';
import { selectAppliances } from '../../store/selectors';
import Dialog from '../common/Dialog';
import IconButton from '../common/IconButton';
import ListRow from '../common/ListRow';

const ReorderDialog = ({ householdId, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isLargeText } = useLayout();
  const appliances = useSelector(state => selectAppliances(state, householdId));
  return (
    <Dialog
      title={t('home.reorderTitle')}
      actions={[{ label: t('common.done'), onPress: onClose }]}
      onClose={onClose}
    >
      {appliances.map(({ id, name }, index) => (
        <ListRow
          key={id}
          fill="background"
          title={name}
          style={styles.row}
          trailing={
            <View style={!isLargeText && styles.buttons}>
              <IconButton
                icon="arrow-up"
                label={t('home.moveUp', { name })}
                disabled={index === 0}
                onPress={() => dispatch(moveAppliance(id, -1))}
              />
              <IconButton
                icon="arrow-down"
                label={t('home.moveDown', { name })}
                disabled={index === appliances.length - 1}
                onPress={() => dispatch(moveAppliance(id, 1))}
              />
            </View>
          }
        />
      ))}
    </Dialog>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: 4, paddingRight: 4 },
  buttons: { flexDirection: 'row' },
});

export default ReorderDialog;
