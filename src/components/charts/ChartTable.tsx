import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { hasPeriodValues } from '../../domain/figures/chartData';
import { joinDetails } from '../../domain/text';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { AppText } from '../AppText';
import { DividedList } from '../Card';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Touchable } from '../Touchable';
import type { BarChartProps } from './BarChart';

/** The text equivalent of a chart: one row per period with the value of each series. */
export function ChartTable({ chart, onPressPeriod }: BarChartProps): ReactElement {
  const { periods, series, formatValue = String } = chart;
  return (
    <Column>
      <DividedList>
        {periods.map((period, index) => {
          const isPressable = onPressPeriod && hasPeriodValues(chart, index);
          const content = (
            <Row key={period.startDate} gap="sm" accessible={!isPressable} style={styles.row}>
              <Column fill>
                <AppText variant="label">{period.label}</AppText>
                <AppText variant="caption" color="onSurfaceVariant">
                  {joinDetails(...series.map(({ label, values }) => `${label}: ${formatValue(values[index] ?? 0)}`))}
                </AppText>
              </Column>
              {isPressable && <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />}
            </Row>
          );
          return isPressable ? (
            <Touchable key={period.startDate} onPress={() => onPressPeriod(period)}>
              {content}
            </Touchable>
          ) : (
            content
          );
        })}
      </DividedList>
    </Column>
  );
}

const styles = StyleSheet.create({ row: { minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACING.sm } });
