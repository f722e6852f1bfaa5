import { useDispatch } from 'react-redux';
import { barcodeSetupSchema } from '../../domain/carrier/mobileBarcode.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { saveMobileBarcode } from '../../store/carrier/thunks.js';

/** The form state that `BarcodeForm` renders. */
export function useBarcodeForm({ initialCode = '', onSaved } = {}) {
  const dispatch = useDispatch();
  return useSchemaForm({
    schema: barcodeSetupSchema,
    defaultValues: { code: initialCode, verifyCode: '' },
    fieldsByErrorCode: { MOBILE_BARCODE_NOT_FOUND: 'code', VERIFY_CODE_WRONG: 'verifyCode' },
    async onSubmit(values) {
      await dispatch(saveMobileBarcode(values));
      onSaved?.();
    },
  });
}
