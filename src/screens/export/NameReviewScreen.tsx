import type { ReactElement } from 'react';

import { AppText, Button, Card, Column, Notice, PagedList, Screen, StatusMessage, Toggle } from '../../components';
import type { LocatedOccurrence } from '../../domain/reports/reportDocument';
import { REPORT_ENTITY_TYPES } from '../../domain/reports/reportEntry';
import { joinDetails } from '../../domain/text';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/routeTypes';
import { listNameOccurrences } from '../../services/reports/reportContent';
import { setListMembership, useExportStore } from '../../stores/exportStore';

export function NameReviewScreen({ navigation }: ScreenProps<'NameReview'>): ReactElement {
  const query = useServiceQuery((services) => listNameOccurrences(services, useExportStore.getState()), {
    topics: [...REPORT_ENTITY_TYPES, 'person'],
  });
  const header = (
    <>
      <Notice
        icon="images"
        tone="caution"
        title="Attachments are not altered"
        message="A photo or document can still show a name or a face. Nicknames and misspelled names also stay as typed."
      />
      {Boolean(query.data?.length) && (
        <AppText variant="supporting" color="onSurfaceVariant">
          Each name below becomes initials. Turn one off if it is an ordinary word or means someone else.
        </AppText>
      )}
    </>
  );
  return (
    <Screen
      title="Review names"
      scrollable={false}
      footer={
        <Button
          variant="save"
          icon="document-text"
          label="Generate PDF"
          onPress={() => navigation.navigate('Report')}
        />
      }
    >
      <PagedList
        query={query}
        header={header}
        getItemKey={(occurrence) => occurrence.key}
        renderItem={(occurrence) => <OccurrenceToggle occurrence={occurrence} />}
        emptyContent={
          <StatusMessage
            icon="checkmark-circle-outline"
            title="Nothing to review"
            message="No child’s name appears in the text or file names of this report."
          />
        }
      />
    </Screen>
  );
}

function OccurrenceToggle({ occurrence }: { occurrence: LocatedOccurrence }): ReactElement {
  const { key, location, textBefore, name, textAfter, replacement } = occurrence;
  const isKept = useExportStore(({ keptNameKeys }) => keptNameKeys.includes(key));
  return (
    <Card radius="row">
      <Toggle
        label={`Replace ${name} in “${textBefore}${name}${textAfter}”`}
        value={!isKept}
        onChange={(isReplaced) => setListMembership('keptNameKeys', key, !isReplaced)}
      >
        <Column fill gap="xs">
          <AppText variant="caption" color="onSurfaceVariant">
            {joinDetails(location, isKept ? 'Stays as typed' : `Replaces “${name}”`)}
          </AppText>
          <AppText variant="supporting">
            {textBefore}
            <AppText variant="label" color={isKept ? 'caution' : 'brand'}>
              {isKept ? name : replacement}
            </AppText>
            {textAfter}
          </AppText>
        </Column>
      </Toggle>
    </Card>
  );
}
