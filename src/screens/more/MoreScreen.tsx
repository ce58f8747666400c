import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { expo as appConfig } from '../../../app.json';
import { AppText, MenuGroup, PlainRow, Screen } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { BackupMenuRow } from '../backup/BackupMenuRow';
import { LockMenuRow } from '../lock/LockMenuRow';
import { AppearanceMenuRow } from './AppearanceMenuRow';

export function MoreScreen(): ReactElement {
  const { navigate } = useNavigation();
  const peopleNames = useProfile()
    .people.map((person) => person.name)
    .join(', ');
  return (
    <Screen title="More">
      <MenuGroup label="Your case">
        <PlainRow
          icon="document-text"
          tone="brand"
          title="Export"
          subtitle="PDF reports for a lawyer or mediator"
          onPress={() => navigate('Export')}
        />
        <PlainRow
          icon="grid"
          tone="positive"
          title="Spreadsheets and calendar"
          subtitle="CSV and ICS files"
          onPress={() => navigate('DataExport')}
        />
        <PlainRow
          icon="business"
          tone="brand"
          title="Court dates"
          subtitle="Hearings, deadlines and reminders"
          onPress={() => navigate('CourtEventList')}
        />
      </MenuGroup>
      <MenuGroup label="Keep it safe">
        <LockMenuRow />
        <BackupMenuRow />
        <PlainRow
          icon="refresh"
          tone="secondary"
          title="Restore"
          subtitle="From a backup file"
          onPress={() => navigate('Restore')}
        />
        <PlainRow
          icon="shield-checkmark"
          tone="positive"
          title="Check my records"
          subtitle="Detect damage or outside changes"
          onPress={() => navigate('RecordCheck')}
        />
      </MenuGroup>
      <MenuGroup label="Preferences">
        <PlainRow
          icon="people"
          tone="secondary"
          title="People"
          subtitle={peopleNames}
          onPress={() => navigate('People')}
        />
        <PlainRow
          icon="pricetags"
          tone="caution"
          title="Custom options"
          subtitle="Your own scenarios, topics and more"
          onPress={() => navigate('CustomOptions')}
        />
        <AppearanceMenuRow />
      </MenuGroup>
      <MenuGroup label="About">
        <PlainRow
          icon="eye-off"
          tone="info"
          title="Privacy"
          subtitle="What Evenkeel can and can’t protect"
          onPress={() => navigate('Privacy')}
        />
        <PlainRow
          icon="information-circle"
          tone="info"
          title="Disclaimer"
          subtitle="Documentation, not legal advice"
          onPress={() => navigate('Disclaimer')}
        />
      </MenuGroup>
      <MenuGroup>
        <PlainRow
          icon="trash"
          tone="critical"
          titleColor="critical"
          title="Delete all data"
          subtitle="Erase everything in this app"
          onPress={() => navigate('DeleteAll')}
        />
      </MenuGroup>
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {`${appConfig.name} ${appConfig.version}`}
      </AppText>
    </Screen>
  );
}
