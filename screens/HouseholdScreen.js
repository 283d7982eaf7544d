import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import EndMembershipButton from '../components/account/EndMembershipButton';
import SharedHouseholdSections from '../components/account/SharedHouseholdSections';
import SharePanel from '../components/account/SharePanel';
import DeleteButton from '../components/common/DeleteButton';
import HeaderButton from '../components/common/HeaderButton';
import ListRow from '../components/common/ListRow';
import Screen from '../components/common/Screen';
import ScrollContent from '../components/common/ScrollContent';
import TextDialog from '../components/common/TextDialog';
import { joinLabels } from '../i18n/joinLabels';
import { parseName } from '../models/input';
import {
  deleteHousehold,
  renameHousehold,
  switchHousehold,
} from '../services/householdService';
import {
  selectCurrentHousehold,
  selectHousehold,
  selectIsOwner,
} from '../store/selectors';

const HouseholdScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { householdId } = route.params;
  const household = useSelector(state => selectHousehold(state, householdId));
  const isCurrent = useSelector(selectCurrentHousehold).id === householdId;
  const [isRenaming, setIsRenaming] = useState(false);
  const isOwner = useSelector(state => selectIsOwner(state, householdId));
  const isFocused = useIsFocused();

  // Another member or device can remove the household at any time.
  useEffect(() => {
    if (!household && isFocused) {
      navigation.goBack();
    }
  }, [household, isFocused, navigation]);

  if (!household) {
    return null;
  }
  return (
    <Screen
      title={household.name}
      subtitle={joinLabels(
        isCurrent && t('households.current'),
        household.isShared ? t('members.shared') : t('members.local'),
      )}
      onBack={navigation.goBack}
      action={
        isOwner && (
          <HeaderButton
            icon="create-outline"
            label={t('households.rename')}
            onPress={() => setIsRenaming(true)}
          />
        )
      }
    >
      <ScrollContent>
        {!isCurrent && (
          <ListRow
            icon="swap-horizontal"
            title={t('households.switchTo')}
            onPress={() => dispatch(switchHousehold(householdId))}
          />
        )}
        {household.isShared ? (
          <SharedHouseholdSections household={household} />
        ) : (
          <SharePanel householdId={householdId} />
        )}
        {household.isShared ? (
          <EndMembershipButton household={household} />
        ) : (
          <DeleteButton
            label={t('households.delete')}
            title={t('households.deleteTitle', { name: household.name })}
            message={t('households.deleteMessage')}
            onDelete={() => dispatch(deleteHousehold(householdId))}
          />
        )}
      </ScrollContent>
      {isRenaming && (
        <TextDialog
          title={t('households.renameTitle')}
          label={t('common.name')}
          initialText={household.name}
          parseText={parseName}
          onSubmit={name => dispatch(renameHousehold(householdId, name))}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Screen>
  );
};

export default HouseholdScreen;
