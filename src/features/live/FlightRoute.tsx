import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createRouteRequest } from '../../api/liveRequests';
import type { AircraftReport } from '../../astronomy/aircraft/aircraftReport';
import { findFlightLeg } from '../../astronomy/aircraft/flightLeg';
import { AppText } from '../../components/AppText';
import { FigureValue } from '../../components/FigureValue';
import { Icon } from '../../components/Icon';
import { defineStyles, spacing } from '../../theme';

import { ROUTE_METHOD } from './liveMethods';
import { useLiveData } from './useLiveData';

const MISSING_ROUTE_KEYS = {
  off: 'routeUnknown',
  fresh: 'routeUnknown',
  stale: 'routeUnknown',
  loading: 'routeLoading',
  unavailable: 'routeUnavailable',
} as const;

/** The leg that an aircraft is flying, with the aircraft at its place along it. */
export function FlightRoute({ report }: { report: AircraftReport }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const live = useLiveData(report.callsign ? createRouteRequest(report.callsign) : null);
  const leg = live.data && findFlightLeg(live.data.airports, report);
  if (!leg) {
    return (
      <AppText variant="label" testID="flight-route-missing">
        {t(`live.aircraft.${MISSING_ROUTE_KEYS[live.status]}`)}
      </AppText>
    );
  }

  const { origin, destination, progress } = leg;
  return (
    <View testID="flight-route">
      <View
        style={styles.row}
        accessible
        role="img"
        aria-label={t('live.aircraft.route', {
          origin: origin.city,
          destination: destination.city,
        })}
      >
        <AppText variant="heading">{origin.code}</AppText>
        <View style={styles.track}>
          <View style={[styles.flown, { flex: progress }]} />
          <Icon name="airplane" color="accent" />
          <View style={[styles.remaining, { flex: 1 - progress }]} />
        </View>
        <AppText variant="heading">{destination.code}</AppText>
      </View>
      <View style={styles.row}>
        <AppText variant="label" style={styles.city}>
          {origin.city}
        </AppText>
        <FigureValue
          variant="caption"
          figure={{
            unit: 'fraction',
            value: progress,
            caption: {
              en: `of the way from ${origin.city} to ${destination.city}`,
              tr: `${origin.city} – ${destination.city} yolunun geride kalan bölümü`,
            },
            method: ROUTE_METHOD,
          }}
          formatPhrase={(value) => t('live.aircraft.flown', { value })}
        />
        <AppText variant="label" style={[styles.city, styles.destination]}>
          {destination.city}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  track: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  flown: { height: 2, borderRadius: 1, backgroundColor: colors.accent },
  remaining: { height: 2, borderRadius: 1, backgroundColor: colors.fillStrong },
  city: { flex: 1 },
  destination: { textAlign: 'right' },
}));
