import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { changeDisplayName } from '../../services/memberService';
import {
  selectAccountStatus,
  selectDisplayName,
  selectEmail,
} from '../../store/accountSelectors';
import { SPACING } from '../../theme';
import ListRow from '../common/ListRow';
import PillButton from '../common/PillButton';
import SectionTitle from '../common/SectionTitle';
import DeleteAccountDialog from './DeleteAccountDialog';
import DisplayNameDialog from './DisplayNameDialog';
import SignOutDialog from './SignOutDialog';
import UnavailableBanner from './UnavailableBanner';

const SIGN_IN_TITLE_KEYS = {
  signedOut: 'signIn.title',
  unverified: 'signIn.verifyTitle',
  expired: 'account.signInAgain',
};

const AccountSection = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const status = useSelector(selectAccountStatus);
  const email = useSelector(selectEmail);
  const displayName = useSelector(selectDisplayName);
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);

  return (
    <>
      <SectionTitle>{t('account.title')}</SectionTitle>
      <View style={styles.rows}>
        {status === 'unavailable' && <UnavailableBanner />}
        {status in SIGN_IN_TITLE_KEYS && (
          <ListRow
            hasChevron
            icon="log-in-outline"
            title={t(SIGN_IN_TITLE_KEYS[status])}
            subtitle={email ?? t('account.signInHint')}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
        {status === 'signedIn' && (
          <ListRow
            icon="person-circle-outline"
            title={t('account.signedIn')}
            subtitle={email}
          />
        )}
        {status === 'signedIn' && displayName && (
          <ListRow
            hasChevron
            icon="create-outline"
            title={t('account.displayName')}
            subtitle={displayName}
            onPress={() => setDialog('displayName')}
          />
        )}
        {['signedIn', 'unverified', 'expired'].includes(status) && (
          <ListRow
            icon="log-out-outline"
            title={t('account.signOut')}
            onPress={() => setDialog('signOut')}
          />
        )}
        {['signedIn', 'unverified'].includes(status) && (
          <PillButton
            variant="dangerText"
            icon="trash-outline"
            label={t('account.delete')}
            onPress={() => setDialog('delete')}
          />
        )}
      </View>
      {dialog === 'displayName' && (
        <DisplayNameDialog
          title={t('account.displayName')}
          confirmLabel={t('common.save')}
          onSubmit={name => dispatch(changeDisplayName(name))}
          onClose={closeDialog}
        />
      )}
      {dialog === 'signOut' && <SignOutDialog onClose={closeDialog} />}
      {dialog === 'delete' && <DeleteAccountDialog onClose={closeDialog} />}
    </>
  );
};

const styles = StyleSheet.create({
  rows: { gap: SPACING.tight },
});

export default AccountSection;
