import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import IconPicker from '../components/appliance/IconPicker';
import TypePicker from '../components/appliance/TypePicker';
import DeleteButton from '../components/common/DeleteButton';
import FormScreen from '../components/common/FormScreen';
import SwitchRow from '../components/common/SwitchRow';
import TextField from '../components/common/TextField';
import { useLayout } from '../context/LayoutContext';
import { useForm } from '../hooks/useForm';
import { CUSTOM_ICONS } from '../models/appliance';
import { parseName } from '../models/input';
import { deleteAppliance, saveAppliance } from '../services/applianceService';
import { switchHousehold } from '../services/householdService';
import {
  selectAppliance,
  selectCurrentHousehold,
  selectHousehold,
} from '../store/selectors';
import { selectionCleared } from '../store/uiSlice';

const ApplianceEditorScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isTwoPane } = useLayout();
  const { householdId, applianceId } = route.params;
  const appliance = useSelector(state => selectAppliance(state, applianceId));
  const household = useSelector(state => selectHousehold(state, householdId));
  const currentHousehold = useSelector(selectCurrentHousehold);
  const getDefaultName = type =>
    type === 'custom' ? '' : t(`applianceTypes.${type}`);
  const form = useForm(
    {
      type: 'washer',
      name: getDefaultName('washer'),
      remindersOn: true,
      followUpsOn: false,
      ...appliance,
      customIcon: appliance?.customIcon ?? CUSTOM_ICONS[0],
    },
    { isTargetDeleted: applianceId ? !appliance : !household },
  );
  const { values, changeFields } = form;
  const name = parseName(values.name);
  const nameInput = useRef(null);

  const changeType = type => {
    const isNameTyped = ![getDefaultName(values.type), ''].includes(
      values.name,
    );
    changeFields({
      type,
      name: isNameTyped ? values.name : getDefaultName(type),
    });
  };

  const handleSave = () =>
    form.submit([{ ...name, inputRef: nameInput }], () => {
      // A notification can switch the household while the form is open.
      if (currentHousehold.id !== householdId) {
        dispatch(switchHousehold(householdId));
      }
      dispatch(saveAppliance({ ...values, name: name.value }));
      // Save returns to Home, which two panes show beside the selection anyway.
      if (!isTwoPane) {
        dispatch(selectionCleared());
      }
    });

  return (
    <FormScreen
      form={form}
      onSave={handleSave}
      title={applianceId ? t('appliance.editTitle') : t('appliance.addTitle')}
      onBack={navigation.goBack}
    >
      <TypePicker
        value={values.type}
        customIcon={values.customIcon}
        onChange={changeType}
      />
      {values.type === 'custom' && (
        <IconPicker
          value={values.customIcon}
          onChange={customIcon => changeFields({ customIcon })}
        />
      )}
      <TextField
        ref={nameInput}
        label={t('common.name')}
        value={values.name}
        error={form.getError(name)}
        returnKeyType="done"
        onChangeText={text => changeFields({ name: text })}
      />
      <SwitchRow
        title={t('appliance.reminders')}
        hint={t('appliance.remindersHint')}
        isOn={values.remindersOn}
        onChange={remindersOn => changeFields({ remindersOn })}
      />
      {values.remindersOn && (
        <SwitchRow
          title={t('appliance.followUps')}
          hint={t('appliance.followUpsHint')}
          isOn={values.followUpsOn}
          onChange={followUpsOn => changeFields({ followUpsOn })}
        />
      )}
      {appliance && (
        <DeleteButton
          label={t('appliance.delete')}
          title={t('appliance.deleteTitle', { name: appliance.name })}
          message={t('appliance.deleteMessage')}
          onDelete={() => {
            form.close();
            dispatch(deleteAppliance(applianceId));
          }}
        />
      )}
    </FormScreen>
  );
};

export default ApplianceEditorScreen;
