import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import blackHolePhoto from '../../../assets/journeys/blackHoleCard.jpg';
import galaxyPhoto from '../../../assets/journeys/galaxyCard.jpg';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PhotoTile } from '../../components/PhotoTile';
import { defineStyles, radii, spacing } from '../../theme';

/** The two journeys as a mosaic, whose last cell `children` fills. */
export function JourneyCards({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.mosaic}>
      <View style={styles.column}>
        <PhotoTile
          photo={galaxyPhoto}
          overline={t('journeys.overline')}
          title={t('journeys.galaxy.card')}
          titleVariant="subheading"
          onPress={() => navigation.navigate('GalaxyJourney')}
          style={styles.card}
          testID="galaxy-card"
        >
          <View style={styles.badge}>
            <Icon name="sync-outline" size={13} color="textPrimary" />
            <AppText variant="micro" color="textPrimary">
              360°
            </AppText>
          </View>
        </PhotoTile>
      </View>
      <View style={styles.column}>
        <PhotoTile
          photo={blackHolePhoto}
          overline={t('journeys.overline')}
          title={t('journeys.blackHole.card')}
          onPress={() => navigation.navigate('BlackHoleJourney')}
          style={styles.card}
          testID="black-hole-card"
        />
        {children}
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  mosaic: { flexDirection: 'row', gap: spacing.sm + 2 },
  column: { flex: 1, gap: spacing.sm + 2 },
  card: { flexGrow: 1 },
  badge: {
    alignSelf: 'flex-start',
    marginBottom: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.borderSubtle,
    backgroundColor: colors.glass,
  },
}));
