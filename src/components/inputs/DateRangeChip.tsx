import { useState, type ComponentProps, type ReactElement } from 'react';

import { useProfile } from '../../context/ProfileContext';
import { Row } from '../Layout';
import { Chip } from './Chip';
import { ALL_DATES_LABEL, DateRangeSheet } from './DateRangeSheet';

/** Shows the current range, and opens DateRangeSheet. */
export function DateRangeChip(props: Omit<ComponentProps<typeof DateRangeSheet>, 'onClose'>): ReactElement {
  const { formatter } = useProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Row>
      <Chip
        icon="calendar-outline"
        label={props.value ? formatter.formatDateRange(props.value) : ALL_DATES_LABEL}
        isSelected={props.value !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <DateRangeSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </Row>
  );
}
