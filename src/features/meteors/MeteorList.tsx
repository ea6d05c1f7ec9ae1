import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Row, RowGroup } from '../../components/Row';
import { Section } from '../../components/Section';
import { useLanguage } from '../../i18n';
import type { MeteorLog } from '../../storage/meteorRepository';
import { formatTime } from '../../text/formatDateTime';
import { formatNumber } from '../../text/formatNumber';

import { findShower, getMemberName } from './showers';

const PAGE_ROW_COUNT = 25;

interface MeteorListProps {
  log: MeteorLog;
  onAdd: () => void;
  onSelect: (meteorId: string) => void;
}

export function MeteorList({ log, onAdd, onSelect }: MeteorListProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  const shower = findShower(log.showerCode);

  return (
    <Section title={t('meteors.session.meteors')}>
      <RowGroup>
        <Row
          icon="add-circle-outline"
          title={t('meteors.newMeteor.title')}
          detail={t('meteors.newMeteor.detail')}
          onPress={onAdd}
          testID="meteor-add"
        />
        {log.meteors.slice(0, rowCount).map(({ id, timeMs, isSporadic, magnitude }) => (
          <Row
            key={id}
            icon={shower && !isSporadic ? 'sparkles' : 'sparkles-outline'}
            title={shower && !isSporadic ? getMemberName(shower, language) : t('meteors.sporadic')}
            detail={
              magnitude === null
                ? undefined
                : t('meteors.magnitude.value', { magnitude: formatNumber(magnitude, language) })
            }
            value={formatTime(timeMs, log.timeZone)}
            onPress={() => onSelect(id)}
            testID="meteor-row"
          />
        ))}
      </RowGroup>
      {log.meteors.length > rowCount && (
        <Button
          variant="text"
          label={t('meteors.session.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </Section>
  );
}
