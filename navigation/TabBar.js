import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../components/common/AppText';
import Icon from '../components/common/Icon';
import Touchable from '../components/common/Touchable';
import FooterNotices from '../components/notices/FooterNotices';
import { useLayout } from '../context/LayoutContext';
import { useColors } from '../context/ThemeContext';
import { useSideInsets } from '../hooks/useSideInsets';
import { selectSelectedApplianceId } from '../store/selectors';

const TAB_ICONS = {
  Home: 'home',
  History: 'time',
  Statistics: 'stats-chart',
  Settings: 'settings',
};

const TabItem = ({ name, isSelected, onPress }) => {
  const { t } = useTranslation();
  const colors = useColors();
  const { isNarrow, isShort } = useLayout();
  const color = isSelected ? 'onHeader' : 'onHeaderSecondary';
  const icon = isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`;
  return (
    <Touchable
      role="tab"
      // The label has no room to grow, so iOS shows it enlarged on a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={t(`tabs.${name}`)}
      aria-selected={isSelected}
      aria-label={t(`tabs.${name}`)}
      style={[styles.tab, isShort && styles.shortTab]}
      onPress={onPress}
    >
      {isSelected && (
        <View style={[styles.line, { backgroundColor: colors.onHeader }]} />
      )}
      <Icon name={icon} size={24} color={color} />
      <AppText
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={isNarrow ? 1 : 1.1}
        style={isNarrow ? styles.narrowLabel : styles.label}
      >
        {t(`tabs.${name}`)}
      </AppText>
    </Touchable>
  );
};

const TabBar = ({ state, navigation, insets }) => {
  const colors = useColors();
  const sideInsets = useSideInsets();
  const { isTwoPane, setFooterHeight } = useLayout();
  const hasSelection = useSelector(selectSelectedApplianceId) !== null;
  // In one pane, an appliance or session takes the whole screen.
  const isHidden =
    state.routes[state.index].name === 'Home' && hasSelection && !isTwoPane;

  const selectTab = route => {
    navigation.emit({ type: 'tabPress', target: route.key });
    navigation.navigate(route.name);
  };

  return (
    <View
      style={isHidden && { paddingBottom: insets.bottom }}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      <FooterNotices />
      {!isHidden && (
        <View
          role="tablist"
          style={[
            styles.bar,
            sideInsets,
            { backgroundColor: colors.header, paddingBottom: insets.bottom },
          ]}
        >
          {state.routes.map((route, index) => (
            <TabItem
              key={route.key}
              name={route.name}
              isSelected={index === state.index}
              onPress={() => selectTab(route)}
            />
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  tab: {
    // A long label takes room from the others instead of being cut.
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '22%',
    paddingHorizontal: 4,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 4,
    gap: 2,
  },
  shortTab: { minHeight: 44, flexDirection: 'row', paddingTop: 0, gap: 8 },
  line: {
    position: 'absolute',
    top: 0,
    left: '50%',
    marginLeft: -22,
    width: 44,
    height: 3,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
  },
  label: { fontSize: 12 },
  narrowLabel: { fontSize: 11 },
});

export default TabBar;
