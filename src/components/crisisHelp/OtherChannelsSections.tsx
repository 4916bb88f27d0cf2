import type { ReactElement } from 'react';

import { RowGroup } from '@/src/components/ui/RowGroup';
import { Section } from '@/src/components/ui/Section';
import { OVERSEAS_LINES, TTY_RELAY_NUMBER } from '@/src/constants/crisisChannels';
import { CRISIS_LINE } from '@/src/constants/crisisLine';

import { CallRow } from './CallRow';

export function OtherChannelsSections(): ReactElement {
  return (
    <>
      <Section title="Deaf or hard of hearing">
        <RowGroup>
          <CallRow
            title="TTY"
            subtitle={`Dial ${TTY_RELAY_NUMBER}, then ${CRISIS_LINE.callNumber}`}
            phoneText={TTY_RELAY_NUMBER}
          />
        </RowGroup>
      </Section>
      <Section
        title="Overseas"
        description={`On base, dial DSN ${CRISIS_LINE.callNumber}. Off base, call the number for your region.`}
      >
        <RowGroup>
          {OVERSEAS_LINES.map(({ region, phoneText }) => (
            <CallRow key={region} title={region} subtitle={phoneText} phoneText={phoneText} />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
