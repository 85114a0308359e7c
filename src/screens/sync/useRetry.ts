import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useToast, type Action } from '../../components/ui';
import { useSync } from '../../hooks/useAccount';

/** A "Try again" button. A try that changes nothing says so, or the tap would look ignored. */
export function useRetry(isStillStuck: () => boolean): Action {
  const { t } = useTranslation();
  const toast = useToast();
  const retry = useMutation({
    mutationFn: useSync(sync => sync.retry),
    onSuccess() {
      if (isStillStuck()) {
        toast({ message: t('sync.stillStuck'), isError: true });
      }
    },
  });
  return {
    label: t(retry.isPending ? 'sync.trying' : 'common.tryAgain'),
    onPress: () => retry.mutate(),
  };
}
