import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { addParts, movePart } from '../../domain/fileParts';
import { reportStorageError } from '../../services/errorReporting';
import { useServices } from '../useServices';

/** The state and actions of a file field. Its argument is the props of `FileField`. */
export function useFileParts({ value, onChange, onSuggestTitle, onBeforePick, onBusyChange }) {
  const { fileImporter, errorReporter } = useServices();
  const [isImporting, setIsImporting] = useState(false);
  const [importError, setImportError] = useState(null);
  const isPickingRef = useRef(false);
  // An import outlives the render that started it, so it applies its result with the latest props.
  const applyResultRef = useRef(null);

  const reportError = (error) => reportStorageError(errorReporter, error);

  function changeParts(parts) {
    onChange(parts);
    fileImporter.discardParts(value.filter((part) => !parts.includes(part))).catch(reportError);
  }

  function applyResult({ parts, error }) {
    setImportError(error);
    if (error) {
      reportError(error);
    }
    if (parts.length > 0) {
      changeParts(addParts(value, parts));
    }
    if (parts[0]?.suggestedTitle) {
      onSuggestTitle?.(parts[0].suggestedTitle);
    }
  }

  useLayoutEffect(() => {
    applyResultRef.current = applyResult;
  });

  useEffect(() => {
    fileImporter.takeRecoveredParts().then((result) => result && applyResultRef.current(result));
  }, [fileImporter]);

  function setIsBusy(isBusy) {
    isPickingRef.current = isBusy;
    setIsImporting(isBusy);
    onBusyChange?.(isBusy);
  }

  async function pickParts(source) {
    if (isPickingRef.current) {
      return;
    }
    setIsBusy(true);
    setImportError(null);
    let result;
    try {
      await onBeforePick?.();
      result = await fileImporter.pickParts(source);
    } catch (error) {
      result = { parts: [], error };
    }
    applyResultRef.current(result);
    setIsBusy(false);
  }

  return {
    isImporting,
    importError,
    pickParts,
    movePart: (index, offset) => onChange(movePart(value, index, offset)),
    removePart: (index) => changeParts(value.filter((_part, partIndex) => partIndex !== index)),
  };
}
