import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { XLSX_MIME_TYPE } from '../../domain/media.js';
import { useToast } from '../../hooks/useToast.js';
import { exportInvoices } from '../../store/export/thunks.js';
import { shareMedia } from '../../store/media/thunks.js';

/** `step` is the progress of a running export, and `file` the last result. Either can be null. */
export function useExport() {
  const { t } = useTranslation('export');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { showError } = useToast();
  const [step, setStep] = useState(null);
  const [file, setFile] = useState(null);

  async function exportMonths(monthKeys) {
    const labels = {
      ...t('workbook', { returnObjects: true }),
      categories: t('common:categories', { returnObjects: true }),
    };
    setFile(null);
    try {
      const exportedFile = await dispatch(exportInvoices({ monthKeys, labels, onProgress: setStep })).finally(() =>
        setStep(null),
      );
      setFile(exportedFile);
      if (navigation.isFocused()) await dispatch(shareMedia({ uri: exportedFile.uri, mimeType: XLSX_MIME_TYPE }));
    } catch (error) {
      showError(error);
    }
  }

  return { step, file, exportMonths };
}
