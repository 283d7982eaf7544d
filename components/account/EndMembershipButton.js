import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  deleteSharedHousehold,
  leaveHousehold,
} from '../../services/memberService';
import { selectIsOwner } from '../../store/selectors';
import PillButton from '../common/PillButton';
import RequestDialog from './RequestDialog';

const OWNER_ACTION = {
  service: deleteSharedHousehold,
  icon: 'trash-outline',
  labelKey: 'households.delete',
  titleKey: 'households.deleteTitle',
  messageKey: 'members.deleteMessage',
  confirmKey: 'common.delete',
};

const MEMBER_ACTION = {
  service: leaveHousehold,
  icon: 'exit-outline',
  labelKey: 'members.leave',
  titleKey: 'members.leaveTitle',
  messageKey: 'members.leaveMessage',
  confirmKey: 'members.leaveButton',
};

/** The owner deletes a shared household; any other member leaves it. */
const EndMembershipButton = ({ household }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOwner = useSelector(state => selectIsOwner(state, household.id));
  const [isAsking, setIsAsking] = useState(false);
  const action = isOwner ? OWNER_ACTION : MEMBER_ACTION;
  return (
    <>
      <PillButton
        variant="dangerText"
        icon={action.icon}
        label={t(action.labelKey)}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <RequestDialog
          isDestructive
          title={t(action.titleKey, { name: household.name })}
          message={t(action.messageKey)}
          confirmLabel={t(action.confirmKey)}
          onConfirm={() => dispatch(action.service(household.id))}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
};

export default EndMembershipButton;
