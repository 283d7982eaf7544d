import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useColors } from '../../context/ThemeContext';
import { joinLabels } from '../../i18n/joinLabels';
import { removeMember } from '../../services/memberService';
import { selectUserId } from '../../store/selectors';
import { RADIUS, SPACING } from '../../theme';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import ListRow from '../common/ListRow';
import SectionTitle from '../common/SectionTitle';
import RequestDialog from './RequestDialog';

const MemberList = ({ household }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const colors = useColors();
  const userId = useSelector(selectUserId);
  const [memberToRemove, setMemberToRemove] = useState(null);
  const { memberIds, memberNames, ownerId } = household;

  const renderMember = id => {
    const name = memberNames[id];
    const canRemove = userId === ownerId && id !== ownerId;
    return (
      <ListRow
        key={id}
        title={name}
        subtitle={joinLabels(
          id === ownerId && t('members.owner'),
          id === userId && t('members.you'),
        )}
        leading={
          <View
            style={[styles.avatar, { backgroundColor: colors.runningSurface }]}
          >
            <Icon name="person" size={18} color="primary" />
          </View>
        }
        trailing={
          canRemove && (
            <IconButton
              icon="person-remove-outline"
              color="textSecondary"
              label={t('members.removeLabel', { name })}
              onPress={() => setMemberToRemove({ id, name })}
            />
          )
        }
        style={styles.row}
      />
    );
  };

  return (
    <>
      <SectionTitle>{t('members.title')}</SectionTitle>
      <View style={styles.rows}>{memberIds.map(renderMember)}</View>
      {memberToRemove && (
        <RequestDialog
          isDestructive
          title={t('members.removeTitle', { name: memberToRemove.name })}
          message={t('members.removeMessage')}
          confirmLabel={t('members.remove')}
          onConfirm={() =>
            dispatch(removeMember(household.id, memberToRemove.id))
          }
          onClose={() => setMemberToRemove(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  rows: { gap: SPACING.tight },
  row: { minHeight: 64 },
  avatar: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default MemberList;
