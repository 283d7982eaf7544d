import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectOwnedSyncedHouseholds } from '../../store/syncSelectors';
import SwitchRow from '../common/SwitchRow';

const KeepCopySwitch = props => {
  const { t } = useTranslation();
  const households = useSelector(selectOwnedSyncedHouseholds);
  return (
    households.length > 0 && (
      <SwitchRow
        fill="background"
        title={t('account.keepCopy')}
        hint={t('account.keepCopyHint')}
        {...props}
      />
    )
  );
};

export default KeepCopySwitch;
