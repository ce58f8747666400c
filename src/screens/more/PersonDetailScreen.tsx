import type { ReactElement } from 'react';

import { RecordDetailScreen, RecordLoader } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { getRoleLabel } from '../../domain/people';
import type { ScreenProps } from '../../navigation/routeTypes';
import { removeChild, undeleteChild } from '../../services/people';
import { PERSON_TONES } from './personTones';

export function PersonDetailScreen({ route, navigation }: ScreenProps<'PersonDetail'>): ReactElement {
  const { recordId } = route.params;
  const services = useServices();
  const childDeletion = {
    noun: 'child',
    message: 'The name is no longer offered on new entries. Existing entries keep it.',
    onDelete: () => removeChild(services, recordId),
    onUndo: () => undeleteChild(services, recordId),
  };
  return (
    <RecordLoader entityType="person" recordId={recordId}>
      {(detail) => {
        const { name, role } = detail.record;
        return (
          <RecordDetailScreen
            entityType="person"
            detail={detail}
            header={{ icon: 'person', tone: PERSON_TONES[role], title: name, subtitle: getRoleLabel(role) }}
            onEdit={() => navigation.navigate('PersonForm', { recordId })}
            deletion={role === 'child' ? childDeletion : undefined}
          />
        );
      }}
    </RecordLoader>
  );
}
