import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { AppText, Card, DetailCard } from '../../components';
import { BarChart } from '../../components/charts/BarChart';
import { useProfile } from '../../context/ProfileContext';
import type { FigureTopic } from '../../domain/figures/calculateFigures';
import type { Figure, FigureChart } from '../../domain/figures/figure';
import type { FigureSelection } from '../../domain/figures/figureSelection';
import type { Insights } from '../../services/insights';
import { SPACING } from '../../theme';
import { FigureRow } from './FigureRow';

export function TopicInsights({ topic, insights }: { topic: FigureTopic; insights: Insights }): ReactElement {
  const navigation = useNavigation();
  const { formatter } = useProfile();
  const { figures, breakdowns, charts, dateRange } = insights;

  function openEntries(selection: FigureSelection): void {
    navigation.navigate('InsightEntries', { request: { topic, dateRange }, selection });
  }

  function renderChart(chart: FigureChart): ReactElement {
    return (
      <Card key={chart.title} style={styles.chartCard}>
        <BarChart
          chart={chart}
          onPressPeriod={({ label, startDate, endDate }) =>
            openEntries({ kind: 'period', label, chartTitle: chart.title, dateRange: { startDate, endDate } })
          }
        />
      </Card>
    );
  }

  function renderFigure(figure: Figure, breakdownTitle?: string): ReactElement {
    const { label, items } = figure;
    const onPress = items.length > 0 ? () => openEntries({ kind: 'figure', label, breakdownTitle }) : undefined;
    return <FigureRow key={label} figure={figure} onPress={onPress} />;
  }

  return (
    <>
      {charts.slice(0, 1).map(renderChart)}
      <DetailCard title="Key figures">{figures.map((figure) => renderFigure(figure))}</DetailCard>
      {charts.slice(1).map(renderChart)}
      {breakdowns.map((breakdown) => (
        <DetailCard key={breakdown.title} title={breakdown.title}>
          {breakdown.figures.map((figure) => renderFigure(figure, breakdown.title))}
        </DetailCard>
      ))}
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        These figures count only what you recorded for {formatter.formatDateRange(dateRange)}.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ chartCard: { paddingTop: SPACING.xs } });
