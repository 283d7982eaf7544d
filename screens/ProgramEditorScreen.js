import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import ChipGroup from '../components/common/ChipGroup';
import DeleteButton from '../components/common/DeleteButton';
import FormScreen from '../components/common/FormScreen';
import Panel from '../components/common/Panel';
import SwitchRow from '../components/common/SwitchRow';
import TextField from '../components/common/TextField';
import DurationInput from '../components/timer/DurationInput';
import { useForm } from '../hooks/useForm';
import { chooseProgram } from '../hooks/useStartDraft';
import { parseDuration, parseName, toDurationFields } from '../models/input';
import {
  deleteProgram,
  saveOfferedProgram,
  saveProgram,
} from '../services/programService';
import { selectAppliance, selectPrograms } from '../store/selectors';

const DEFAULT_DURATION_MIN = 60;

const getTitleKey = ({ programId, measuredMin }) => {
  if (measuredMin) {
    return 'program.measuredTitle';
  }
  return programId ? 'program.editTitle' : 'program.addTitle';
};

/** With the measuredMin param, the user also chooses the program that receives that duration. */
const ProgramEditorScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { applianceId, programId, measuredMin } = route.params;
  const appliance = useSelector(state => selectAppliance(state, applianceId));
  const programs = useSelector(state => selectPrograms(state, applianceId));
  const findProgram = id => programs.find(candidate => candidate.id === id);
  const program = findProgram(programId);
  const form = useForm(
    {
      id: program?.id ?? null,
      name: program?.name ?? '',
      isUnknown: !measuredMin && program?.durationMin === null,
      ...toDurationFields(
        measuredMin ?? program?.durationMin ?? DEFAULT_DURATION_MIN,
      ),
    },
    { isTargetDeleted: !appliance },
  );
  const { values, changeFields } = form;
  const name = parseName(values.name);
  const nameInput = useRef(null);
  const duration = values.isUnknown ? { value: null } : parseDuration(values);

  const handleSave = () =>
    form.submit([{ ...name, inputRef: nameInput }, duration], () => {
      const save = measuredMin ? saveOfferedProgram : saveProgram;
      const saved = dispatch(
        save({
          id: values.id,
          applianceId,
          name: name.value,
          durationMin: duration.value,
        }),
      );
      if (saved) {
        dispatch(chooseProgram(saved));
      }
    });

  return (
    <FormScreen
      form={form}
      onSave={handleSave}
      title={t(getTitleKey(route.params))}
      subtitle={appliance?.name}
      onBack={navigation.goBack}
    >
      {measuredMin && programs.length > 0 ? (
        <Panel title={t('program.saveTo')}>
          <ChipGroup
            label={t('program.saveTo')}
            value={values.id}
            options={[
              { value: null, label: t('program.newProgram') },
              ...programs.map(item => ({ value: item.id, label: item.name })),
            ]}
            onChange={id =>
              changeFields({ id, name: findProgram(id)?.name ?? '' })
            }
          />
        </Panel>
      ) : null}
      <TextField
        ref={nameInput}
        label={t('common.name')}
        value={values.name}
        error={form.getError(name)}
        returnKeyType="done"
        onChangeText={text => changeFields({ name: text })}
      />
      {!measuredMin && (
        <SwitchRow
          title={t('program.unknownSwitch')}
          hint={t('program.unknownHint')}
          isOn={values.isUnknown}
          onChange={isUnknown => changeFields({ isUnknown })}
        />
      )}
      {!values.isUnknown && (
        <Panel title={t('duration.title')}>
          <DurationInput
            fields={values}
            error={form.getError(duration)}
            onChange={changeFields}
          />
        </Panel>
      )}
      {program && !measuredMin && (
        <DeleteButton
          label={t('program.delete')}
          title={t('program.deleteTitle', { name: program.name })}
          message={t('program.deleteMessage')}
          onDelete={() => {
            form.close();
            dispatch(deleteProgram(programId));
          }}
        />
      )}
    </FormScreen>
  );
};

export default ProgramEditorScreen;
