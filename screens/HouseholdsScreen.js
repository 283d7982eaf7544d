import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import ListRow from '../components/common/ListRow';
import PillButton from '../components/common/PillButton';
import Screen from '../components/common/Screen';
import ScrollContent from '../components/common/ScrollContent';
import TextDialog from '../components/common/TextDialog';
import { joinLabels } from '../i18n/joinLabels';
import { parseName } from '../models/input';
import { createHousehold } from '../services/householdService';
import {
  selectAppliances,
  selectCurrentHousehold,
  selectHouseholds,
} from '../store/selectors';

const HouseholdRow = ({ household, onPress }) => {
  const { t } = useTranslation();
  const isCurrent = useSelector(selectCurrentHousehold).id === household.id;
  const count = useSelector(
    state => selectAppliances(state, household.id).length,
  );
  return (
    <ListRow
      hasChevron
      icon={isCurrent ? 'home' : 'home-outline'}
      title={household.name}
      subtitle={joinLabels(
        isCurrent && t('households.current'),
        t('households.applianceCount', { count }),
        household.isShared
          ? t('members.count', { count: household.memberIds.length })
          : t('members.local'),
      )}
      onPress={onPress}
    />
  );
};

const HouseholdsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const households = useSelector(selectHouseholds);
  const [isCreating, setIsCreating] = useState(false);
  return (
    <Screen title={t('households.title')} onBack={navigation.goBack}>
      <ScrollContent>
        {households.map(household => (
          <HouseholdRow
            key={household.id}
            household={household}
            onPress={() =>
              navigation.navigate('Household', { householdId: household.id })
            }
          />
        ))}
        <PillButton
          icon="add"
          label={t('households.create')}
          onPress={() => setIsCreating(true)}
        />
        <PillButton
          variant="secondary"
          icon="enter-outline"
          label={t('members.join')}
          onPress={() => navigation.navigate('JoinHousehold')}
        />
      </ScrollContent>
      {isCreating && (
        <TextDialog
          title={t('households.create')}
          label={t('common.name')}
          parseText={parseName}
          onSubmit={name => dispatch(createHousehold(name))}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
};

export default HouseholdsScreen;
