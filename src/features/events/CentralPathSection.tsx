import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { findNearestPoint } from '../../astronomy/geodesy';
import { CENTRAL_PATHS, type GlobalEclipse } from '../../catalog/globalEvents';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CourseMap } from '../../components/CourseMap';
import { Section } from '../../components/Section';
import { useSite } from '../../state/siteStore';
import { spacing } from '../../theme';

import { EclipsePath } from './EclipsePath';

const MAP_HEIGHT = 220;

/** Where on Earth a solar eclipse is total or annular. Nothing for one that is only partial. */
export function CentralPathSection({ eclipse }: { eclipse: GlobalEclipse }): ReactElement | null {
  const { t } = useTranslation();
  const site = useSite();
  const path = CENTRAL_PATHS.find(({ timeMs }) => timeMs === eclipse.timeMs);
  if (!path) return null;
  return (
    <Section title={t('events.path.title')}>
      <Card style={styles.card}>
        <CourseMap
          origin={site}
          destination={findNearestPoint(site, path.centerLine)}
          height={MAP_HEIGHT}
          renderOverlay={(region) => <EclipsePath path={path} region={region} isEmphasized />}
        />
        <AppText variant="label" style={styles.caption}>
          {t(eclipse.eclipseKind === 'total' ? 'events.path.total' : 'events.path.annular')}
        </AppText>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { padding: 0 }, caption: { padding: spacing.lg } });
