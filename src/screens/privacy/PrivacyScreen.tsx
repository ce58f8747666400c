import type { ReactElement } from 'react';

import { MenuGroup, PlainRow, Screen } from '../../components';
import { LockMenuRow } from '../lock/LockMenuRow';
import { PRIVACY_LIMITS, PRIVACY_PROTECTIONS } from './privacyTopics';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen title="Privacy">
      <MenuGroup>
        <LockMenuRow />
      </MenuGroup>
      <MenuGroup label="What Evenkeel protects">
        {PRIVACY_PROTECTIONS.map((topic) => (
          <PlainRow key={topic.title} {...topic} tone="positive" />
        ))}
      </MenuGroup>
      <MenuGroup label="What it can’t protect against">
        {PRIVACY_LIMITS.map((topic) => (
          <PlainRow key={topic.title} {...topic} tone="caution" />
        ))}
      </MenuGroup>
    </Screen>
  );
}
