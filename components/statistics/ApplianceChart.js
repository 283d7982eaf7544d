import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { G, Rect, Text as SvgText } from 'react-native-svg';
import { useLayout } from '../../context/LayoutContext';
import { useColors } from '../../context/ThemeContext';
import { useElementSize } from '../../hooks/useElementSize';
import { FONTS } from '../../theme';
import AppText from '../common/AppText';

const CHART_HEIGHT = 190;
const MIN_COLUMN_WIDTH = 78;
const MAX_BAR_WIDTH = 48;

/** Names are laid out below the chart, where they can wrap; its own labels cannot. */
const ApplianceChart = ({ applianceCounts }) => {
  const { t } = useTranslation();
  const colors = useColors();
  const { fontScale } = useLayout();
  const [area, onLayout] = useElementSize({ width: 320 });
  const rows = applianceCounts.map(({ appliance, sessionCount }) => ({
    id: appliance?.id ?? 'deleted',
    name: appliance?.name ?? t('appliance.deleted'),
    sessionCount,
  }));
  const width = Math.max(
    area.width,
    rows.length * MIN_COLUMN_WIDTH * fontScale,
  );
  const description = rows
    .map(
      ({ name, sessionCount }) =>
        `${name}: ${t('statistics.sessionCount', { count: sessionCount })}`,
    )
    .join(', ');

  const renderBar = ({ bar }) => {
    const barWidth = Math.min(bar.width, MAX_BAR_WIDTH);
    // Centered over its name, whatever padding the chart reserves.
    const centerX = ((bar.dataIndex + 0.5) * width) / rows.length;
    return (
      <G key={bar.key}>
        <Rect
          x={centerX - barWidth / 2}
          y={bar.y}
          width={barWidth}
          height={bar.height}
          rx={Math.min(10, bar.height / 2)}
          fill={colors.primary}
        />
        <SvgText
          x={centerX}
          y={bar.y - 8}
          textAnchor="middle"
          fontFamily={FONTS.bold}
          fontSize={15}
          fill={colors.text}
        >
          {bar.value}
        </SvgText>
      </G>
    );
  };

  return (
    <ScrollView
      horizontal
      accessible
      tabIndex={0}
      role="img"
      aria-label={description}
      onLayout={onLayout}
    >
      <View aria-hidden style={{ width }}>
        <BarChart
          data={rows}
          xKey="id"
          yKey="sessionCount"
          width={width}
          height={CHART_HEIGHT}
          // Headroom for the label of the tallest bar, which is the first.
          yDomain={[0, rows[0].sessionCount * 1.1]}
          showXAxisLabels={false}
          showYAxisLabels={false}
          showHorizontalGridLines={false}
          renderBar={renderBar}
          theme={{
            background: colors.transparent,
            plotBackground: colors.transparent,
          }}
        />
        <View style={styles.labels}>
          {rows.map(({ id, name }) => (
            <AppText
              key={id}
              variant="caption"
              color="textSecondary"
              isCentered
              style={styles.label}
            >
              {name}
            </AppText>
          ))}
        </View>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', marginTop: -26 },
  label: { flex: 1, paddingHorizontal: 2 },
});

export default ApplianceChart;
