import { useMutation } from '@tanstack/react-query';
import type { DayOrder } from '@tidewren/core';
import { useState } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import type { PickedFile } from '../../services/files';
import { previewImport, saveImport, type ImportPreview } from './importFile';

/** Picking a file, reading it, and saving what the user accepted. */
export function useImport() {
  const account = useAccount();
  const { clock, files } = useServices();
  const [progress, setProgress] = useState(0);

  const reading = useMutation({
    mutationFn: ({ file, dayOrder }: { file: PickedFile; dayOrder?: DayOrder }) =>
      previewImport(account, file, { today: clock.today(), dayOrder }),
  });
  const picking = useMutation({
    mutationFn: () => files.pick(),
    onSuccess: file => file && reading.mutate({ file }),
  });
  const saving = useMutation({
    mutationFn: (preview: ImportPreview) => saveImport(account, preview, clock.now(), setProgress),
    throwOnError: true,
  });

  return {
    preview: reading.data,
    error: picking.error ?? reading.error,
    isReading: picking.isPending || reading.isPending,
    saveStatus: saving.status,
    progress,
    pick: () => picking.mutate(),
    answerDayOrder: (dayOrder: DayOrder) =>
      reading.variables && reading.mutate({ ...reading.variables, dayOrder }),
    save: saving.mutate,
    startOver: reading.reset,
  };
}
