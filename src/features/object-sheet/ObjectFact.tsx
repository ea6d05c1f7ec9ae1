import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getObjectFacts } from '../../catalog/facts/objectFacts';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../theme';
import { ObjectPicture } from '../pictures';
import { useSourceOpener } from '../provenance';

import type { ObjectView } from './objectView';

const PICTURE_SIZE = 64;
const LEAD_PICTURE_WIDTH_FRACTION = 0.26;

interface ObjectFactProps {
  view: ObjectView;
  /** Sets the fact in the sheet's lead card, with a large picture. */
  isLead?: boolean;
}

export function ObjectFact({ view, isLead }: ObjectFactProps): ReactElement {
  const { target, timeMs, site, language, t } = view;
  const [fact] = getObjectFacts(target, timeMs);
  const linkText = t('objectSheet.source', { title: fact.source.title });
  const { width, fontScale } = useWindowDimensions();
  const leadPictureSize = Math.round(
    (width * LEAD_PICTURE_WIDTH_FRACTION) / Math.max(fontScale, 1),
  );
  const openSource = useSourceOpener();
  return (
    <Card isLead={isLead} style={[styles.row, !isLead && styles.bare]} testID="object-fact">
      <ObjectPicture
        objectId={target.id}
        size={isLead ? leadPictureSize : PICTURE_SIZE}
        timeMs={timeMs}
        observer={site}
      />
      <View style={styles.text}>
        <AppText variant="prose">{fact.text[language]}</AppText>
        <Touchable
          role="link"
          accessibilityLabel={linkText}
          hitSlop={spacing.lg}
          onPress={() => openSource(fact.source)}
          style={styles.link}
        >
          <AppText variant="micro" color="textCaption" style={styles.linkText}>
            {linkText}
          </AppText>
          <Icon name="open-outline" size={12} color="accent" />
        </Touchable>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bare: { padding: spacing.xs, borderWidth: 0, borderRadius: 0, backgroundColor: 'transparent' },
  text: { flex: 1, gap: 2 },
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  linkText: { flexShrink: 1 },
});
