import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../theme';
import AppText from '../common/AppText';
import Panel from '../common/Panel';
import PillButton from '../common/PillButton';
import WrapRow from '../common/WrapRow';

/** A notice that blocks nothing. `actions` are PillButton props, the main one last. */
const NoticePanel = ({ title, actions, fill, style, children }) => {
  useAnnouncement(title);
  return (
    <Panel fill={fill} style={[styles.panel, style]}>
      <AppText role="status" variant="label">
        {title}
      </AppText>
      {children}
      <WrapRow style={styles.buttons}>
        {actions.map(action => (
          <PillButton
            key={action.label}
            isCompact
            ignoresDoubleTap
            style={styles.button}
            {...action}
          />
        ))}
      </WrapRow>
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: { paddingVertical: SPACING.gap, gap: SPACING.tight },
  buttons: { justifyContent: 'flex-end' },
  button: { minWidth: 72, maxWidth: '100%' },
});

export default NoticePanel;
