import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TEXT_LIMITS } from '../../api/sharingSchemas';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import type { IconName } from '../../components/Icon';
import { SwitchRow } from '../../components/Row';
import { TextField } from '../../components/TextField';
import { useIsNarrowWindow } from '../../components/useIsNarrowWindow';
import { useLanguage } from '../../i18n';
import { sizes, spacing } from '../../theme';
import { findTitleProblem } from '../nights';

import { isUserNameValid, type PosterDraft } from './posterDraft';
import { getSelectedFact, type PosterSubject } from './posterSubject';

const FACT_ICONS: Partial<Record<string, IconName>> = {
  'night.planet': 'planet-outline',
  'night.moon': 'moon-outline',
  'night.star': 'star-outline',
};

interface PosterFieldsProps {
  subject: PosterSubject;
  draft: PosterDraft;
  onChange: (patch: Partial<PosterDraft>) => void;
}

export function PosterFields({ subject, draft, onChange }: PosterFieldsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isNarrow = useIsNarrowWindow();
  const titleProblem = findTitleProblem(draft.title);
  const selectedFact = getSelectedFact(subject, draft);

  return (
    <Card style={styles.card}>
      <FieldRow label={t('poster.fields.title')}>
        <TextField
          label={t('poster.fields.title')}
          isLabelHidden
          value={draft.title}
          onChangeText={(title) => onChange({ title })}
          characterLimit={TEXT_LIMITS.title}
          error={
            titleProblem
              ? t(`nights.titleProblems.${titleProblem}`, { limit: TEXT_LIMITS.title })
              : undefined
          }
          returnKeyType="done"
          testID="poster-title"
        />
      </FieldRow>
      {subject.facts.length > 1 && (
        <FieldRow label={t('poster.fields.fact')}>
          <View role="radiogroup" aria-label={t('poster.fields.fact')} style={styles.facts}>
            {subject.facts.map((fact, index) => (
              <Chip
                key={fact.id}
                label={
                  fact.label?.[language] ?? t('poster.fields.numberedFact', { number: index + 1 })
                }
                icon={isNarrow ? undefined : FACT_ICONS[fact.id]}
                isSelected={fact === selectedFact}
                onPress={() => onChange({ factId: fact.id })}
                style={styles.fact}
                testID={`poster-fact-${index}`}
              />
            ))}
          </View>
        </FieldRow>
      )}
      <FieldRow label={t('poster.fields.name')}>
        <TextField
          label={t('poster.fields.name')}
          isLabelHidden
          placeholder={t('poster.fields.optional')}
          value={draft.userName}
          onChangeText={(userName) => onChange({ userName })}
          characterLimit={TEXT_LIMITS.senderName}
          error={
            isUserNameValid(draft.userName)
              ? undefined
              : t('poster.fields.nameInvalid', { limit: TEXT_LIMITS.senderName })
          }
          autoCapitalize="words"
          returnKeyType="done"
          testID="poster-name"
        />
      </FieldRow>
      <SwitchRow
        title={t('poster.fields.mention')}
        isOn={draft.showAppMention}
        onChange={(showAppMention) => onChange({ showAppMention })}
        testID="poster-mention"
      />
    </Card>
  );
}

function FieldRow({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="label" color="textSecondary" style={styles.label} aria-hidden>
        {label}
      </AppText>
      <View style={styles.control}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingTop: spacing.xs },
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs + 2,
  },
  label: { minWidth: 52, marginTop: spacing.md + 2 },
  control: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + 2 },
  fact: { flexGrow: 1, minWidth: sizes.touchTarget, paddingHorizontal: spacing.sm },
});
