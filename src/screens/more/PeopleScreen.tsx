import type { ReactElement } from 'react';

import { Button, MenuGroup, PlainRow, Screen } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { getInitial, getRoleLabel, type Person } from '../../domain/people';
import { joinDetails } from '../../domain/text';
import type { ScreenProps } from '../../navigation/routeTypes';
import { PERSON_TONES } from './personTones';

export function PeopleScreen({ navigation }: ScreenProps<'People'>): ReactElement {
  const { people } = useProfile();

  const renderPerson = ({ id, name, role, birthYear }: Person): ReactElement => (
    <PlainRow
      key={id}
      initials={getInitial(name)}
      tone={PERSON_TONES[role]}
      title={name}
      subtitle={joinDetails(getRoleLabel(role), birthYear !== null && `Born ${birthYear}`)}
      onPress={() => navigation.navigate('PersonDetail', { recordId: id })}
    />
  );

  return (
    <Screen title="People">
      <MenuGroup label="Parents">{people.filter((person) => person.role !== 'child').map(renderPerson)}</MenuGroup>
      <MenuGroup label="Children">{people.filter((person) => person.role === 'child').map(renderPerson)}</MenuGroup>
      <Button variant="secondary" icon="add" label="Add a child" onPress={() => navigation.navigate('PersonForm')} />
    </Screen>
  );
}
