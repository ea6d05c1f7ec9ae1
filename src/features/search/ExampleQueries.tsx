import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Section } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import { defineStyles, radii, sizes, spacing } from '../../theme';

const EXAMPLES = ['star', 'pattern', 'designation', 'nebula', 'spacecraft', 'blackHole'] as const;

/** Shows what can be searched for. A tap fills in the query. */
export function ExampleQueries({ onChoose }: { onChoose: (query: string) => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Section title={t('search.examplesTitle')}>
      <View style={styles.examples}>
        {EXAMPLES.map((example) => t(`search.examples.${example}`)).map((query) => (
          <Touchable
            key={query}
            accessibilityLabel={query}
            onPress={() => onChoose(query)}
            style={styles.example}
            testID="search-example"
          >
            <AppText variant="label" isCentered>
              {query}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

const useStyles = defineStyles((colors) => ({
  examples: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  example: {
    minHeight: sizes.touchTarget,
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.glassEdge,
    backgroundColor: colors.fill,
  },
}));
