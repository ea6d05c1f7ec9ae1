import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GroundPosition } from '../../astronomy/geodesy';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CourseMap } from '../../components/CourseMap';
import { useSite } from '../../state/siteStore';
import { spacing } from '../../theme';

const MAP_HEIGHT = 200;

interface DestinationCardProps {
  destination: GroundPosition;
  children: ReactNode;
  note: string;
}

/** The way from the user to a dark place, on the night map. */
export function DestinationCard({
  destination,
  children,
  note,
}: DestinationCardProps): ReactElement {
  return (
    <Card isLead style={styles.card}>
      <CourseMap origin={useSite()} destination={destination} height={MAP_HEIGHT} />
      <View style={styles.text}>
        {children}
        <AppText variant="caption">{note}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  text: { gap: spacing.xs, padding: spacing.lg },
});
