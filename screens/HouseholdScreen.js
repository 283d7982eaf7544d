import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import DeleteButton from '../components/common/DeleteButton';
import ListRow from '../components/common/ListRow';
import Screen from '../components/common/Screen';
import ScrollContent from '../components/common/ScrollContent';
import TextDialog from '../components/common/TextDialog';
import { parseName } from '../models/input';
import {
  deleteHousehold,
  renameHousehold,
  switchHousehold,
} from '../services/householdService';
import { selectCurrentHousehold, selectHousehold } from '../store/selectors';

const HouseholdScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { householdId } = route.params;
  const household = useSelector(state => selectHousehold(state, householdId));
  const isCurrent = useSelector(selectCurrentHousehold).id === householdId;
  const [isRenaming, setIsRenaming] = useState(false);
  if (!household) {
    return null;
  }
  return (
    <Screen
      title={household.name}
      subtitle={isCurrent ? t('households.current') : undefined}
      onBack={navigation.goBack}
    >
      <ScrollContent>
        {!isCurrent && (
          <ListRow
            icon="swap-horizontal"
            title={t('households.switchTo')}
            onPress={() => dispatch(switchHousehold(householdId))}
          />
        )}
        <ListRow
          icon="create-outline"
          title={t('households.rename')}
          onPress={() => setIsRenaming(true)}
        />
        <DeleteButton
          label={t('households.delete')}
          title={t('households.deleteTitle', { name: household.name })}
          message={t('households.deleteMessage')}
          onDelete={() => {
            navigation.goBack();
            dispatch(deleteHousehold(householdId));
          }}
        />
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
