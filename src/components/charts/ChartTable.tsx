import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { describePeriod, hasPeriodValues } from '../../domain/figures/chartData';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { AppText } from '../AppText';
import { DividedList } from '../Card';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Touchable } from '../Touchable';
import type { BarChartProps } from './BarChart';

/** The text equivalent of a chart, with one row per period. */
export function ChartTable({ chart, onPressPeriod }: BarChartProps): ReactElement {
  return (
    <Column>
      <DividedList>
        {chart.periods.map((period, index) => {
          const isPressable = onPressPeriod && hasPeriodValues(chart, index);
          const content = (
            <Row key={period.startDate} gap="sm" accessible={!isPressable} style={styles.row}>
              <Column fill>
                <AppText variant="label">{period.label}</AppText>
                <AppText variant="caption" color="onSurfaceVariant">
                  {describePeriod(chart, index)}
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
