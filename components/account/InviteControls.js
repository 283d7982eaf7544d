import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useClockValue } from '../../hooks/useClockValue';
import { useRequest } from '../../hooks/useRequest';
import {
  createInvite,
  loadInvite,
  revokeInvite,
} from '../../services/memberService';
import AppText from '../common/AppText';
import FieldError from '../common/FieldError';
import PillButton from '../common/PillButton';
import Spinner from '../common/Spinner';
import InviteCode from './InviteCode';

const InviteControls = ({ household }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const request = useRequest();
  // undefined until loaded; null when the household has no invite.
  const [invite, setInvite] = useState(undefined);
  const isValid = useClockValue(nowMs => nowMs < invite?.expiresAt);

  const runService = service =>
    request.run(async () => setInvite(await dispatch(service(household.id))));

  const loadOnMount = useEffectEvent(() => runService(loadInvite));
  useEffect(() => {
    loadOnMount();
  }, []);

  const renderButton = (service, props) => (
    <>
      <FieldError error={request.errorKey} />
      <PillButton
        isBusy={request.isBusy}
        onPress={() => runService(service)}
        {...props}
      />
    </>
  );

  if (invite === undefined) {
    return request.errorKey ? (
      renderButton(loadInvite, {
        variant: 'secondary',
        label: t('common.tryAgain'),
      })
    ) : (
      <Spinner />
    );
  }
  return isValid ? (
    <>
      <InviteCode invite={invite} householdName={household.name} />
      {renderButton(revokeInvite, {
        variant: 'quiet',
        label: t('invite.revoke'),
      })}
    </>
  ) : (
    <>
      <AppText color="textSecondary">{t('invite.intro')}</AppText>
      {renderButton(createInvite, {
        icon: 'person-add-outline',
        label: t('invite.create'),
      })}
    </>
  );
};

export default InviteControls;
