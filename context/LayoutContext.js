import { createContext, useContext, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useElementSize } from '../hooks/useElementSize';
import { SIZES } from '../theme';
import { useColors } from './ThemeContext';

const LARGE_TEXT_SCALE = 1.3;
const NARROW_WINDOW_WIDTH = 360;
const SHORT_WINDOW_HEIGHT = 480;

const LayoutContext = createContext(null);

/** 'primary' or 'secondary' inside the two-pane layout, otherwise null. */
export const PaneContext = createContext(null);

/** The height of the tab bar and the notices on it, which a snackbar stays above. */
export const FooterHeightContext = createContext(0);

/** Measures the root view, because window dimensions can be stale after a fold. */
export const LayoutProvider = ({ children }) => {
  const colors = useColors();
  const [{ width, height }, onLayout] = useElementSize(useWindowDimensions());
  const fontScale = useSelector(state => state.device.fontScale);
  const [footerHeight, setFooterHeight] = useState(0);

  const layout = useMemo(
    () => ({
      width,
      height,
      fontScale,
      // A phone in landscape is wide enough for two panes, but too short.
      isTwoPane:
        width >= SIZES.twoPaneMinWidth && height >= SHORT_WINDOW_HEIGHT,
      isNarrow: width < NARROW_WINDOW_WIDTH,
      isShort: height < SHORT_WINDOW_HEIGHT,
      isLargeText: fontScale > LARGE_TEXT_SCALE,
      setFooterHeight,
    }),
    [width, height, fontScale],
  );

  return (
    <View
      testID="layout-root"
      style={[styles.root, { backgroundColor: colors.background }]}
      onLayout={onLayout}
    >
      <LayoutContext value={layout}>
        <FooterHeightContext value={footerHeight}>
          {children}
        </FooterHeightContext>
      </LayoutContext>
    </View>
  );
};

export const useLayout = () => useContext(LayoutContext);

const styles = StyleSheet.create({
  root: { flex: 1 },
});
