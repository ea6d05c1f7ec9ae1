import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GroundPosition } from '../../astronomy/geodesy';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CourseMap } from '../../components/CourseMap';
import { useSite } from '../../state/siteStore';
import { spacing } from '../../theme';

const MAP_HEIGHT = 200;

/** The form that map apps accept when it is pasted, whatever the interface's language. */
function formatCoordinates({ latitudeDeg, longitudeDeg }: GroundPosition): string {
  const latitude = `${Math.abs(latitudeDeg).toFixed(2)}°${latitudeDeg < 0 ? 'S' : 'N'}`;
  const longitude = `${Math.abs(longitudeDeg).toFixed(2)}°${longitudeDeg < 0 ? 'W' : 'E'}`;
  return `${latitude} ${longitude}`;
}

interface DestinationCardProps {
  /** Omitted when the user is already there. */
  destination?: GroundPosition;
  children: ReactNode;
  note: string;
}

/** The way from the user to a dark place, on the night map. */
export function DestinationCard({
  destination,
  children,
  note,
}: DestinationCardProps): ReactElement {
  const site = useSite();
  return (
    <Card isLead style={styles.card}>
      <CourseMap origin={site} destination={destination ?? site} height={MAP_HEIGHT} />
      <View style={styles.text}>
        {children}
        {destination && (
          <AppText variant="label" selectable testID="destination-coordinates">
            {formatCoordinates(destination)}
          </AppText>
        )}
        <AppText variant="caption">{note}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  text: { gap: spacing.xs, padding: spacing.lg },
});
