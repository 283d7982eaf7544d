import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useFormatters } from '../../hooks/useFormatters';
import { saveProgram } from '../../services/programService';
import { selectIsOwner } from '../../store/selectors';
import { SIZES } from '../../theme';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import InlineButton from '../common/InlineButton';
import RadioRow from '../common/RadioRow';
import ProgramSuggestions from './ProgramSuggestions';

/** onChange receives the start draft's { programId, isSuggesting }. */
const ProgramList = ({
  appliance,
  programs,
  selectedId,
  hasSuggestions,
  onChange,
}) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { formatDuration } = useFormatters();
  const applianceId = appliance.id;
  const isOwner = useSelector(state =>
    selectIsOwner(state, appliance.householdId),
  );

  const openEditor = programId =>
    navigation.navigate('ProgramEditor', { applianceId, programId });

  const addSuggestion = fields => {
    const program = dispatch(saveProgram({ applianceId, ...fields }));
    onChange({ programId: program.id, isSuggesting: true });
  };

  return (
    <View style={styles.list}>
      {programs.map(({ id, name, durationMin }) => (
        <View key={id} style={styles.row}>
          <RadioRow
            fill="background"
            title={name}
            value={
              durationMin === null
                ? t('program.unknown')
                : formatDuration(durationMin * 60)
            }
            isSelected={id === selectedId}
            style={isOwner && styles.editableRow}
            onPress={() => onChange({ programId: id })}
          />
          {isOwner && (
            <IconButton
              icon="create-outline"
              iconSize={20}
              color="textSecondary"
              label={t('start.editProgram', { name })}
              style={styles.editButton}
              onPress={() => openEditor(id)}
            />
          )}
        </View>
      ))}
      {hasSuggestions && (
        <ProgramSuggestions
          applianceType={appliance.type}
          programs={programs}
          onAdd={addSuggestion}
        />
      )}
      {programs.length === 0 && !hasSuggestions && (
        <AppText color="textSecondary">{t('start.noPrograms')}</AppText>
      )}
      {isOwner && (
        <View style={styles.addButton}>
          <InlineButton
            icon="add"
            variant="strong"
            color="primary"
            label={t('start.addProgram')}
            onPress={() => openEditor()}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: 8 },
  row: { justifyContent: 'center' },
  editableRow: { paddingRight: SIZES.touchTarget + 2 },
  editButton: { position: 'absolute', right: 2 },
  addButton: { alignItems: 'flex-start', marginTop: -6, marginBottom: -4 },
});

export default ProgramList;
