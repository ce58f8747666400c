import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SvgXml } from 'react-native-svg';

import { useAppTheme } from '../../context/AppThemeContext';
import type { BarChartData } from '../../domain/figures/chartData';
import type { ChartPeriod } from '../../domain/figures/chartPeriods';
import { buildSwatchSvg } from '../../reports/charts/barShape';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { AppText } from '../AppText';
import { Column, Row } from '../Layout';
import { Touchable } from '../Touchable';
import { ChartDrawing } from './ChartDrawing';
import { ChartTable } from './ChartTable';

export type BarChartProps = {
  chart: BarChartData;
  /** Makes each non-empty bar and table row tappable. */
  onPressPeriod?(period: ChartPeriod): void;
};

/** A titled chart with a legend, which the user can switch to a table of the same values. Place it in a Card. */
export function BarChart({ chart, onPressPeriod }: BarChartProps): ReactElement {
  const theme = useAppTheme();
  const [isTableVisible, setIsTableVisible] = useState(false);
  const toggleLabel = isTableVisible ? 'Show chart' : 'Show table';

  return (
    <Column gap="xs">
      <Row justify="space-between" wrap style={styles.header}>
        <AppText variant="label">{chart.title}</AppText>
        <Touchable
          aria-label={`${toggleLabel}: ${chart.title}`}
          onPress={() => setIsTableVisible(!isTableVisible)}
          style={styles.toggle}
        >
          <AppText variant="label" color="brand">
            {toggleLabel}
          </AppText>
        </Touchable>
      </Row>
      {isTableVisible ? (
        <ChartTable chart={chart} onPressPeriod={onPressPeriod} />
      ) : (
        <>
          <ChartDrawing chart={chart} onPressPeriod={onPressPeriod} />
          <Row wrap style={styles.legend}>
            {chart.series.map((series) => (
              <Row key={series.label} style={styles.legendItem}>
                <Column aria-hidden>
                  <SvgXml xml={buildSwatchSvg(series, theme)} />
                </Column>
                <AppText variant="caption" color="onSurfaceVariant">
                  {series.label}
                </AppText>
              </Row>
            ))}
          </Row>
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { columnGap: SPACING.md },
  toggle: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  legend: { columnGap: SPACING.lg, rowGap: SPACING.xs },
  legendItem: { gap: 6, maxWidth: '100%' },
});
