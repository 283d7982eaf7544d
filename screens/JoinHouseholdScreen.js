import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import CodeField from '../components/account/CodeField';
import DisplayNameField from '../components/account/DisplayNameField';
import FormIntro from '../components/account/FormIntro';
import SignInGate from '../components/account/SignInGate';
import FieldError from '../components/common/FieldError';
import PillButton from '../components/common/PillButton';
import Screen from '../components/common/Screen';
import ScrollContent from '../components/common/ScrollContent';
import { useField, validateFields } from '../hooks/useField';
import { useRequest } from '../hooks/useRequest';
import { parseInvite } from '../models/accountInput';
import { parseName } from '../models/input';
import { joinHousehold } from '../services/memberService';
import { selectDisplayName } from '../store/accountSelectors';

const JoinHouseholdScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const request = useRequest();
  const nameInput = useRef(null);
  const codeField = useField(parseInvite);
  const nameField = useField(parseName, useSelector(selectDisplayName) ?? '');

  const handleSubmit = () =>
    validateFields(codeField, nameField) &&
    request.run(async () => {
      await dispatch(
        joinHousehold({ code: codeField.value, displayName: nameField.value }),
      );
      if (navigation.isFocused()) {
        navigation.popTo('Tabs', { screen: 'Home' });
      }
    });

  return (
    <Screen title={t('members.join')} onBack={navigation.goBack}>
      <ScrollContent>
        <FormIntro icon="home-outline" message={t('members.joinIntro')} />
        <SignInGate>
          <CodeField
            label={t('invite.code')}
            autoCapitalize="characters"
            autoComplete="off"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => nameInput.current.focus()}
            {...codeField.inputProps}
          />
          <DisplayNameField
            ref={nameInput}
            onSubmitEditing={handleSubmit}
            {...nameField.inputProps}
          />
          <FieldError error={request.errorKey} />
          <PillButton
            label={t('members.joinButton')}
            isBusy={request.isBusy}
            onPress={handleSubmit}
          />
        </SignInGate>
      </ScrollContent>
    </Screen>
  );
};

export default JoinHouseholdScreen;
