import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ALL_CREDITS } from '../../catalog/credits/allCredits';
import type { Credit } from '../../catalog/credits/credit';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row, RowGroup } from '../../components/Row';
import { Section } from '../../components/Section';
import { showToast } from '../../components/ToastHost';
import { useLanguage } from '../../i18n';
import { useServices } from '../../state/servicesContext';

const CREDIT_KINDS: readonly Credit['kind'][] = ['data', 'image', 'font'];

export function CreditList(): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <AppText variant="prose">{t('settings.credits.introduction')}</AppText>
      {CREDIT_KINDS.map((kind) => (
        <Section key={kind} title={t(`settings.credits.kinds.${kind}`)}>
          <RowGroup>
            {ALL_CREDITS.filter((credit) => credit.kind === kind).map((credit) => (
              <CreditRow key={credit.subject.en + credit.author} credit={credit} />
            ))}
          </RowGroup>
        </Section>
      ))}
      <AppText variant="caption">{t('settings.credits.modelWritten')}</AppText>
    </>
  );
}

function CreditRow({
  credit: { subject, author, license, url },
}: {
  credit: Credit;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { links } = useServices();
  const content = { title: subject[language], detail: `${author}\n${license}` };

  if (url === undefined) return <Row {...content} />;
  return (
    <Row
      {...content}
      trailing={<Icon name="open-outline" size={16} color="textCaption" />}
      onPress={() =>
        void links.openUrl(url).catch(() => showToast('error', t('settings.credits.linkFailed')))
      }
    />
  );
}
