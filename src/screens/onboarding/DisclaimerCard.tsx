import type { ReactElement } from 'react';

import { MenuGroup, PlainRow } from '../../components';

export function DisclaimerCard(): ReactElement {
  return (
    <MenuGroup>
      <PlainRow
        icon="document-text"
        tone="brand"
        title="A documentation tool only"
        subtitle="Evenkeel gives no legal advice. For advice about your situation, speak to a lawyer."
      />
      <PlainRow
        icon="business"
        tone="caution"
        title="Courts have their own rules"
        subtitle="Admissibility depends on your jurisdiction. Evenkeel can’t promise that a court will accept a record."
      />
      <PlainRow
        icon="phone-portrait"
        tone="secondary"
        title="Records live only on this phone"
        subtitle="There is no account and no cloud copy. If the phone is lost, only a backup that you made can bring them back."
      />
    </MenuGroup>
  );
}
