import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsOwner } from '../../store/selectors';
import { selectIsUploading } from '../../store/syncSelectors';
import Panel from '../common/Panel';
import InviteControls from './InviteControls';
import MemberList from './MemberList';
import SignInGate from './SignInGate';
import SyncStatus from './SyncStatus';

const SharedHouseholdSections = ({ household }) => {
  const { t } = useTranslation();
  const { id, memberIds } = household;
  const canInvite = useSelector(
    state => selectIsOwner(state, id) && !selectIsUploading(state, id),
  );
  return (
    <>
      <SyncStatus householdId={id} />
      {canInvite && (
        <Panel title={t('invite.title')}>
          <SignInGate>
            {/* Removing a member revokes the invite, so a change of members reloads it. */}
            <InviteControls key={memberIds.length} household={household} />
          </SignInGate>
        </Panel>
      )}
      <MemberList household={household} />
    </>
  );
};

export default SharedHouseholdSections;
