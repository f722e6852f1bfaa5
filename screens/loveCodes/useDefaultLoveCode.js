import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useToast } from '../../hooks/useToast.js';
import { selectRecord } from '../../store/records/slice.js';
import { saveRecords } from '../../store/records/thunks.js';

const PREFERENCE_ID = 'defaultLoveCode';

/** Returns the default `{ code, orgName }` or null, and a setter that shows a toast with Undo. */
export function useDefaultLoveCode() {
  const { t } = useTranslation('loveCodes');
  const dispatch = useDispatch();
  const { showUndo, showError } = useToast();
  const defaultLoveCode = useSelector((state) => selectRecord(state, 'preferences', PREFERENCE_ID)?.value ?? null);

  function savePreference(value) {
    return dispatch(saveRecords('preferences', [{ id: PREFERENCE_ID, value }]));
  }

  async function setDefaultLoveCode(loveCode) {
    try {
      await savePreference(loveCode);
      const message = loveCode ? t('defaultSet', { code: loveCode.code }) : t('defaultCleared');
      showUndo(message, () => savePreference(defaultLoveCode).catch(showError));
    } catch (error) {
      showError(error);
    }
  }

  return [defaultLoveCode, setDefaultLoveCode];
}
