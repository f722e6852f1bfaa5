import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../../contexts/ServicesContext.js';
import { importInvoiceFile, readInvoiceFile } from '../../store/fileImport/thunks.js';

/** `step` runs through `instructions`, `reading`, `preview`, `importing` and `result`. */
export function useFileImport() {
  const dispatch = useDispatch();
  const { files } = useServices();
  const [state, setState] = useState({ step: 'instructions' });
  // The system's picker rejects a second request while it opens, as after a double tap.
  const isChoosingRef = useRef(false);

  async function chooseFile() {
    if (isChoosingRef.current) return;
    isChoosingRef.current = true;
    try {
      const document = await files.pickDocument();
      if (!document) return;
      setState({ step: 'reading' });
      const content = await dispatch(readInvoiceFile(document));
      setState({ step: 'preview', file: { name: document.name, ...content } });
    } catch (error) {
      setState({ step: 'instructions', error });
    } finally {
      isChoosingRef.current = false;
    }
  }

  async function startImport() {
    const { file } = state;

    function handleProgress({ processedCount }) {
      setState({ step: 'importing', file, processedCount });
    }

    try {
      handleProgress({ processedCount: 0 });
      const result = await dispatch(importInvoiceFile(file, { onProgress: handleProgress }));
      setState({ step: 'result', file, result });
    } catch (error) {
      setState({ step: 'preview', file, error });
    }
  }

  return { ...state, chooseFile, startImport };
}
