import type { ReactElement } from 'react';

import { MOST_COVERS, type ReportParts, type ReportRequest } from '@/core/reports/model';
import { useOwnerSetup } from '@/hooks/useApp';
import { reportCopy as copy } from '@/i18n/reports';
import { FieldNote } from '@/ui/Field';
import { Card, Section } from '@/ui/layout';
import { CheckRow } from '@/ui/ListRow';

import type { Ticks } from './useExportForm';

interface IncludeFieldProps {
  request: ReportRequest;
  ticks: Ticks;
  onChange: (ticks: Ticks) => void;
}

export function IncludeField({ request, ticks, onChange }: IncludeFieldProps): ReactElement {
  const { properties } = useOwnerSetup().scope.catalog;
  const isClaim = request.kind === 'claim';
  const partRow = (part: keyof ReportParts, subtitle?: string): ReactElement => (
    <CheckRow
      title={copy.parts[part]}
      subtitle={subtitle}
      checked={ticks[part]}
      onChange={(ticked) => onChange({ ...ticks, [part]: ticked })}
    />
  );
  return (
    <Section title={copy.include}>
      <Card flush>
        {partRow('photos', isClaim ? copy.allPhotos : copy.firstPhotos(MOST_COVERS))}
        {isClaim && partRow('attachments', copy.attachmentRule)}
        {properties.map(({ id, name }) => (
          <CheckRow
            key={id}
            title={name}
            checked={request.propertyIds.includes(id)}
            onChange={(ticked) =>
              onChange({ ...ticks, properties: { ...ticks.properties, [id]: ticked } })
            }
          />
        ))}
        {partRow('barcodes')}
        {partRow('notes')}
        {partRow('locations')}
      </Card>
      <FieldNote hint={copy.privacy} />
    </Section>
  );
}
