import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { senderNameSchema, TEXT_LIMITS } from '../../api/sharingSchemas';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { RowGroup, SwitchRow } from '../../components/Row';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { useLanguage } from '../../i18n';
import { spacing } from '../../theme';
import { findTitleProblem } from '../nights';

import { getSelectedFact, type PosterDraft, type PosterSubject } from './posterSubject';

interface PosterFieldsProps {
  subject: PosterSubject;
  draft: PosterDraft;
  onChange: (patch: Partial<PosterDraft>) => void;
}

function isUserNameValid(userName: string): boolean {
  return userName.trim() === '' || senderNameSchema.safeParse(userName).success;
}

export function isDraftValid({ title, userName }: PosterDraft): boolean {
  return findTitleProblem(title) === null && isUserNameValid(userName);
}

export function PosterFields({ subject, draft, onChange }: PosterFieldsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const titleProblem = findTitleProblem(draft.title);
  const selectedFact = getSelectedFact(subject, draft);

  return (
    <>
      {subject.facts.length > 1 && (
        <Section title={t('poster.fields.fact')}>
          <View role="radiogroup" aria-label={t('poster.fields.fact')} style={styles.facts}>
            {subject.facts.map((fact, index) => (
              <Chip
                key={fact.id}
                label={
                  fact.label?.[language] ?? t('poster.fields.numberedFact', { number: index + 1 })
                }
                isSelected={fact === selectedFact}
                onPress={() => onChange({ factId: fact.id })}
                style={styles.fact}
                testID={`poster-fact-${index}`}
              />
            ))}
          </View>
        </Section>
      )}
      <TextField
        label={t('poster.fields.title')}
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
      <TextField
        label={t('poster.fields.name')}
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
      <RowGroup>
        <SwitchRow
          title={t('poster.fields.mention')}
          isOn={draft.showAppMention}
          onChange={(showAppMention) => onChange({ showAppMention })}
          testID="poster-mention"
        />
      </RowGroup>
      <AppText variant="caption" isCentered>
        {t('poster.privacy')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  fact: { flexGrow: 1 },
});
