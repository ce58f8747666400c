import { useState, type ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { SvgXml } from 'react-native-svg';

import { defineStyles, useAppTheme } from '../../context/AppThemeContext';
import { describeChart, hasPeriodValues } from '../../domain/figures/chartData';
import { buildBarChartSvg, calculatePlotArea } from '../../reports/charts/buildBarChartSvg';
import { RADIUS, TEXT_VARIANTS } from '../../theme';
import type { BarChartProps } from './BarChart';

const CHART_HEIGHT = 176;
// Beyond this scale the axis labels leave no room for the bars. The table scales without a limit.
const MAX_FONT_SCALE = 1.4;

export function ChartDrawing({ chart, onPressPeriod }: BarChartProps): ReactElement {
  const styles = useStyles();
  const theme = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const options = {
    width,
    height: CHART_HEIGHT,
    theme,
    fontFamily: TEXT_VARIANTS.caption.fontFamily,
    fontSize: TEXT_VARIANTS.tiny.fontSize * Math.min(fontScale, MAX_FONT_SCALE),
  };
  const { left, periodWidth } = calculatePlotArea(chart, options);

  return (
    <View
      accessible
      role="img"
      aria-label={describeChart(chart)}
      onLayout={({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width))}
      style={styles.frame}
    >
      {width > 0 && <SvgXml xml={buildBarChartSvg(chart, options)} />}
      {/* A bar can be narrower than a touch target, so the table's rows are the accessible equivalent of these. */}
      {onPressPeriod &&
        chart.periods.map(
          (period, index) =>
            hasPeriodValues(chart, index) && (
              <Pressable
                key={period.startDate}
                aria-hidden
                tabIndex={-1}
                onPress={() => onPressPeriod(period)}
                style={({ pressed }) => [
                  styles.periodTarget,
                  { left: left + index * periodWidth, width: periodWidth },
                  pressed && styles.pressed,
                ]}
              />
            ),
        )}
    </View>
  );
}

const useStyles = defineStyles((theme) => ({
  frame: { height: CHART_HEIGHT, overflow: 'hidden' },
  periodTarget: { position: 'absolute', top: 0, bottom: 0, borderRadius: RADIUS.chip },
  pressed: { backgroundColor: theme.onSurface, opacity: 0.1 },
}));
