import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { RecordScreen } from '../../components/RecordScreen';
import { Row, RowGroup } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { showToast } from '../../components/ToastHost';
import { useLanguage } from '../../i18n';
import { getFileUri } from '../../services/files';
import { useServices } from '../../state/servicesContext';
import { markSessionSubmitted, type MeteorLog } from '../../storage/meteorRepository';
import { formatDate, formatTime } from '../../text/formatDateTime';
import { spacing } from '../../theme';

import { FieldOfViewForm } from './FieldOfViewForm';
import { createImoReport, IMO_UPLOAD_URL, type ReportFile } from './imoReport';
import { useLogWriter, useMeteorLog } from './useMeteorLog';

const REPORT_DIRECTORY = 'meteor-reports';

export function ReportView({ sessionId }: { sessionId: string }): ReactElement {
  return (
    <RecordScreen
      query={useMeteorLog(sessionId)}
      renderRecord={(log) => <ReportScreen log={log} />}
    />
  );
}

function ReportScreen({ log }: { log: MeteorLog }): ReactElement {
  const { t } = useTranslation();
  const { files, links, shareSheet } = useServices();
  const writeLog = useLogWriter();
  const { countFile, magnitudeFile } = useMemo(() => createImoReport(log), [log]);

  async function exportFile(file: ReportFile): Promise<void> {
    try {
      const path = `${REPORT_DIRECTORY}/${file.name}`;
      await files.cache.writeFile(path, file.content);
      await shareSheet.shareFile(await getFileUri(files.cache, path), 'text/csv');
      if (file === countFile) writeLog((storage) => markSessionSubmitted(storage, log.id));
    } catch {
      showToast('error', t('meteors.report.exportFailed'));
    }
  }

  function openUploadPage(): void {
    links.openUrl(IMO_UPLOAD_URL).catch(() => showToast('error', t('meteors.report.openFailed')));
  }

  return (
    <Screen
      overline={t('meteors.report.overline')}
      title={t('meteors.submit.label')}
      testID="meteor-report"
    >
      <AppText>{t('meteors.report.introduction')}</AppText>
      <Section title={t('meteors.report.viewStep')}>
        <FieldOfViewForm log={log} />
      </Section>
      <Section title={t('meteors.report.exportStep')}>
        <Button
          icon={log.isSubmitted ? 'checkmark' : 'share-outline'}
          label={t('meteors.report.exportCounts')}
          onPress={() => void exportFile(countFile)}
          testID="export-counts"
        />
        {magnitudeFile ? (
          <Button
            variant="secondary"
            icon="share-outline"
            label={t('meteors.report.exportMagnitudes')}
            onPress={() => void exportFile(magnitudeFile)}
            testID="export-magnitudes"
          />
        ) : (
          <AppText variant="caption" isCentered>
            {t('meteors.report.noMagnitudes')}
          </AppText>
        )}
      </Section>
      <Section title={t('meteors.report.uploadStep')}>
        <Card style={styles.upload}>
          <AppText>{t('meteors.report.uploadGuide')}</AppText>
          <AppText variant="caption" selectable>
            {IMO_UPLOAD_URL}
          </AppText>
          <Button
            variant="secondary"
            icon="open-outline"
            label={t('meteors.report.openUploadPage')}
            onPress={openUploadPage}
            testID="open-upload-page"
          />
        </Card>
        <FormValues log={log} />
      </Section>
    </Screen>
  );
}

/** What the upload form asks for and the files do not hold. Numbers are as the form takes them. */
function FormValues({ log }: { log: MeteorLog }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatUtc = (timeMs: number) =>
    `${formatDate(timeMs, 'UTC', language)} ${formatTime(timeMs, 'UTC')}`;
  return (
    <RowGroup>
      <Row title={t('meteors.report.site')} value={log.townName} />
      <Row title={t('meteors.report.latitude')} value={log.latitudeDeg.toFixed(3)} />
      <Row title={t('meteors.report.longitude')} value={log.longitudeDeg.toFixed(3)} />
      <Row title={t('meteors.report.elevation')} value={`${Math.round(log.elevationM)} m`} />
      <Row title={t('meteors.report.start')} value={formatUtc(log.startedAtMs)} />
      <Row title={t('meteors.report.end')} value={formatUtc(log.endedAtMs ?? log.lastActiveAtMs)} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ upload: { gap: spacing.md } });
