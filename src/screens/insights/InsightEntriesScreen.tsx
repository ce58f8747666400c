import { useMemo, useState, type ReactElement } from 'react';

import { Card, PagedList, Row, Screen, SectionHeader, StatusMessage } from '../../components';
import type { LocalDate } from '../../domain/dates';
import { FIGURE_TOPICS } from '../../domain/figures/calculateFigures';
import { resolveSelection } from '../../domain/figures/figureSelection';
import type { ScreenProps } from '../../navigation/routeTypes';
import { DaySheet } from '../schedule/day/DaySheet';
import { FigureItemRow } from './FigureItemRow';
import { FigureSummary } from './FigureRow';
import { useInsights } from './useInsights';

/** Lists the records behind one figure or one period of a chart, and follows edits to them. */
export function InsightEntriesScreen({ navigation, route }: ScreenProps<'InsightEntries'>): ReactElement {
  const { request, selection } = route.params;
  const [openDate, setOpenDate] = useState<LocalDate | null>(null);
  const query = useInsights(request);
  const selected = useMemo(() => query.data && resolveSelection(query.data, selection), [query.data, selection]);

  const header = selected?.figure ? (
    <Card>
      <Row accessible>
        <FigureSummary figure={selected.figure} />
      </Row>
    </Card>
  ) : (
    <SectionHeader title={selection.label} />
  );
  return (
    <Screen title={FIGURE_TOPICS[request.topic].title} scrollable={false}>
      <PagedList
        query={{ ...query, data: selected?.items }}
        header={header}
        getItemKey={(item) => (item.type === 'scheduleDay' ? item.date : item.record.id)}
        renderItem={(item) => <FigureItemRow item={item} onOpenDay={setOpenDate} />}
        emptyContent={
          <StatusMessage
            icon="bar-chart-outline"
            title="Nothing here now"
            message="The entries that were counted here have been edited or deleted."
            action={{ label: 'Back to Insights', onPress: navigation.goBack }}
          />
        }
      />
      {openDate && <DaySheet date={openDate} onClose={() => setOpenDate(null)} />}
    </Screen>
  );
}
