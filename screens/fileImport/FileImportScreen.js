import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { openRoute } from '../../components/navigation.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Screen } from '../../components/Screen.js';
import { Skeleton } from '../../components/Skeleton.js';
import { useErrorTranslator } from '../../hooks/useErrorTranslator.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { FilePreview } from './FilePreview.js';
import { ImportInstructions } from './ImportInstructions.js';
import { ImportResult } from './ImportResult.js';
import { useFileImport } from './useFileImport.js';

function ImportActions({ step, file, processedCount, chooseFile, startImport }) {
  const { t } = useTranslation('fileImport');
  const { formatNumber } = useFormatters();
  if (!file) {
    const isReading = step === 'reading';
    return (
      <Button
        icon="document-attach-outline"
        label={isReading ? t('reading') : t('chooseFile')}
        isLoading={isReading}
        onPress={chooseFile}
      />
    );
  }

  const count = file.invoices.length;
  const total = formatNumber(count);
  if (step === 'importing') {
    const label = t('importing', { processed: formatNumber(processedCount), total });
    return (
      <>
        <ProgressBar progress={processedCount / count} label={label} />
        <Button label={label} isLoading />
      </>
    );
  }
  return (
    <>
      {step === 'result' && <Button label={t('openPassbook')} onPress={() => openRoute('/')} />}
      {step === 'preview' && count > 0 && <Button label={t('import', { count, total })} onPress={startImport} />}
      <Button variant={count > 0 ? 'text' : 'primary'} label={t('chooseAnotherFile')} onPress={chooseFile} />
    </>
  );
}

export function FileImportScreen() {
  const { t } = useTranslation('fileImport');
  const translateError = useErrorTranslator();
  const fileImport = useFileImport();
  const { step, file, result, error } = fileImport;

  const footer = (
    <>
      {error && <Banner tone="red" icon="alert-circle-outline" message={translateError(error.code)} />}
      <ImportActions {...fileImport} />
    </>
  );

  return (
    <Screen title={t('title')} isScrollable={!file} footer={footer}>
      {step === 'instructions' && <ImportInstructions />}
      {step === 'reading' && <Skeleton cardHeight={140} />}
      {file && !result && <FilePreview file={file} />}
      {result && <ImportResult invoices={file.invoices} result={result} />}
    </Screen>
  );
}
