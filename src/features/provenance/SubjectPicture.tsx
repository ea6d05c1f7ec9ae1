import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Figure } from '../../catalog/figure';
import { ProvenanceMark } from '../../components/ProvenanceMark';
import { useObject } from '../../state/findObject';
import { useSkyMoment } from '../../state/useSkyMoment';
import { applyOpacity, defineStyles, radii, spacing } from '../../theme';
import { ObjectPicture } from '../pictures';

const RING_DIAMETER = 84;

/** The object that a figure is about, in a gold ring; for any other figure, its mark. */
export function SubjectPicture({ figure }: { figure: Figure }): ReactElement {
  const styles = useStyles();
  const { timeMs, site } = useSkyMoment();
  const object = useObject(figure.objectId ?? null);
  return (
    <View style={styles.ring} aria-hidden>
      {object ? (
        <ObjectPicture
          objectId={object.id}
          size={RING_DIAMETER - 24}
          timeMs={figure.pictureTimeMs ?? timeMs}
          observer={site}
        />
      ) : (
        <ProvenanceMark provenance={figure.method.provenance} size={36} color="accentHighlight" />
      )}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  ring: {
    alignSelf: 'center',
    width: RING_DIAMETER,
    height: RING_DIAMETER,
    marginTop: spacing.md,
    marginBottom: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: applyOpacity(colors.accent, 0.7),
    boxShadow: `0 0 48px ${applyOpacity(colors.accent, 0.22)}`,
  },
}));
