import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useDispatch, useSelector } from 'react-redux';
import { useFormatters } from '../../hooks/useFormatters';
import { deleteSession } from '../../services/sessionService';
import { selectCanDeleteSession } from '../../store/selectors';
import { RADIUS, SPACING } from '../../theme';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import SessionRow from './SessionRow';

/** Swiping reveals Delete. The row's dialog and accessibility action offer it without a gesture. */
const SwipeableSessionRow = ({ session, onOpen }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatClockTime } = useFormatters();
  const canDelete = useSelector(state =>
    selectCanDeleteSession(state, session),
  );
  const [isSwiped, setIsSwiped] = useState(false);
  const handleDelete = () => dispatch(deleteSession(session));

  const renderDeleteAction = () => (
    <View aria-hidden style={styles.action}>
      {isSwiped && (
        <Touchable
          testID="swipe-delete"
          tabIndex={-1}
          ignoresDoubleTap
          fill="dangerText"
          style={styles.deleteButton}
          onPress={handleDelete}
        >
          <Icon name="trash" size={22} color="onDanger" />
        </Touchable>
      )}
    </View>
  );

  return (
    <Swipeable
      enabled={canDelete}
      overshootRight={false}
      containerStyle={styles.container}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <SessionRow
        hasApplianceName
        session={session}
        timeText={formatClockTime(session.endedAt)}
        accessibilityActions={
          canDelete ? [{ name: 'delete', label: t('history.delete') }] : []
        }
        onAccessibilityAction={handleDelete}
        // The release that ends a swipe can also arrive as a press.
        onPress={() => !isSwiped && onOpen(session.id)}
      />
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  container: { marginBottom: SPACING.tight, overflow: 'visible' },
  action: { width: 84, paddingLeft: SPACING.tight },
  deleteButton: {
    flex: 1,
    borderRadius: RADIUS.row,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default memo(SwipeableSessionRow);
