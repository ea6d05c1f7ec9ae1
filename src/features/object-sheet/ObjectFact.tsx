import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getObjectFacts } from '../../catalog/facts/objectFacts';
import { AppText } from '../../components/AppText';
import { spacing } from '../../theme';
import { ObjectPicture } from '../pictures';

import type { ObjectView } from './objectView';

const PICTURE_SIZE = 64;

export function ObjectFact({ view }: { view: ObjectView }): ReactElement {
  const { target, timeMs, site, language, t } = view;
  const [fact] = getObjectFacts(target, timeMs);
  return (
    <View style={styles.row} testID="object-fact">
      <ObjectPicture objectId={target.id} size={PICTURE_SIZE} timeMs={timeMs} observer={site} />
      <View style={styles.text}>
        <AppText variant="prose">{fact.text[language]}</AppText>
        <AppText variant="micro" color="textCaption">
          {t('objectSheet.source', { title: fact.source.title })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.xs },
  text: { flex: 1, gap: 2 },
});
