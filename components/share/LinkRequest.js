import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useRequest } from '../../hooks/useRequest';
import { createLink, openShareSheet } from '../../services/shareService';
import {
  selectCanShare,
  selectIsSharingAvailable,
} from '../../store/accountSelectors';
import EmptyState from '../common/EmptyState';
import FieldError from '../common/FieldError';

/** Returns why no link can be requested now, or null. Each reason names a translation under `share`. */
const selectBlockingReason = state => {
  if (!selectIsSharingAvailable(state)) {
    return 'unavailable';
  }
  if (!selectCanShare(state)) {
    return 'signedOut';
  }
  return state.device.isConnected ? null : 'offline';
};

const BADGE_ICONS = {
  unavailable: 'unlink-outline',
  signedOut: 'person-outline',
  offline: 'cloud-offline-outline',
};

/** Creates the session's link or, with isExisting, fetches the one that another device created. */
const LinkRequest = ({ session, isExisting, isAutomatic, isDisabled }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const blockingReason = useSelector(selectBlockingReason);
  const { run, isBusy, errorKey } = useRequest();

  const requestLink = () =>
    run(async () => {
      await dispatch(createLink(session.id));
      // The user may have gone back while the request was slow.
      if (!isExisting && navigation.isFocused()) {
        dispatch(openShareSheet(session.id));
      }
    });

  const handleMount = useEffectEvent(() => {
    if (isAutomatic && !blockingReason) {
      requestLink();
    }
  });

  useEffect(() => {
    handleMount();
  }, []);

  if (blockingReason) {
    const signInAction = {
      label: t('signIn.title'),
      onPress: () => navigation.navigate('SignIn'),
    };
    return (
      <EmptyState
        applianceType={session.applianceType}
        badgeIcon={BADGE_ICONS[blockingReason]}
        title={t(`share.${blockingReason}.title`)}
        message={t(`share.${blockingReason}.message`)}
        action={blockingReason === 'signedOut' ? signInAction : null}
      />
    );
  }
  return (
    <EmptyState
      applianceType={session.applianceType}
      badgeIcon="link-outline"
      message={t('share.explanation')}
      action={{
        label: t(isExisting ? 'share.show' : 'share.create'),
        isBusy,
        disabled: isDisabled,
        onPress: requestLink,
      }}
    >
      <FieldError error={errorKey} />
    </EmptyState>
  );
};

export default LinkRequest;
