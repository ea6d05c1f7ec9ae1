import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Source } from '../../catalog/figure';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../i18n';
import { sizes, spacing } from '../../theme';

import { useSourceOpener } from './useSourceOpener';

export function SourceList({ sources }: { sources: readonly Source[] }): ReactElement {
  const language = useLanguage();
  const openSource = useSourceOpener();

  return (
    <View testID="how-we-know-sources">
      {sources.map((source) => (
        <Touchable
          key={source.title}
          role="link"
          accessibilityLabel={`${source.title}, ${source.contribution[language]}`}
          onPress={() => openSource(source)}
          style={styles.source}
        >
          <View style={styles.text}>
            <AppText variant="rowTitle">{source.title}</AppText>
            <AppText variant="caption">{source.contribution[language]}</AppText>
          </View>
          <Icon name="open-outline" size={18} color="accent" />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  source: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
});
