import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { shareHousehold } from '../../services/memberService';
import AppText from '../common/AppText';
import Panel from '../common/Panel';
import PillButton from '../common/PillButton';
import DisplayNameDialog from './DisplayNameDialog';
import SignInGate from './SignInGate';

/** Offers to share a local household. */
const SharePanel = ({ householdId }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <Panel title={t('members.shareTitle')}>
      <AppText color="textSecondary">{t('members.shareMessage')}</AppText>
      <SignInGate>
        <PillButton
          icon="people-outline"
          label={t('members.share')}
          onPress={() => setIsAsking(true)}
        />
      </SignInGate>
      {isAsking && (
        <DisplayNameDialog
          title={t('members.share')}
          message={t('members.shareDialogMessage')}
          confirmLabel={t('invite.share')}
          onSubmit={displayName =>
            dispatch(shareHousehold({ householdId, displayName }))
          }
          onClose={() => setIsAsking(false)}
        />
      )}
    </Panel>
  );
};

export default SharePanel;
