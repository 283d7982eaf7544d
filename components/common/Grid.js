import chunk from 'lodash/chunk';
import times from 'lodash/times';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../context/LayoutContext';
import { useElementSize } from '../../hooks/useElementSize';
import { SPACING } from '../../theme';

/** As many equal columns as fit. renderItem(item, columnWidth) returns the content of one cell. */
const Grid = ({
  items,
  minColumnWidth,
  gap = SPACING.gap,
  getKey,
  renderItem,
  ...props
}) => {
  const { width: windowWidth, isTwoPane, fontScale } = useLayout();
  const [{ width }, onLayout] = useElementSize({
    width: windowWidth / (isTwoPane ? 2 : 1) - 2 * SPACING.gutter,
  });
  // Padding and pictures do not grow with the text, so columns grow by half as much.
  const scaledWidth = (minColumnWidth * (1 + fontScale)) / 2;
  const columnCount = Math.max(
    1,
    Math.floor((width + gap) / (scaledWidth + gap)),
  );
  const columnWidth = (width + gap) / columnCount - gap;
  return (
    <View style={{ gap }} onLayout={onLayout} {...props}>
      {chunk(items, columnCount).map((row, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {times(columnCount, index => (
            <View
              key={row[index] ? getKey(row[index]) : index}
              style={styles.cell}
            >
              {row[index] && renderItem(row[index], columnWidth)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});

export default Grid;
