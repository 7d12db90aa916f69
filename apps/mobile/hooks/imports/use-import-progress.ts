import { importsApi, type MemberImport } from '@coaching/core/imports/contract';
import { useEffect } from 'react';
import { useResource, type Resource } from '@/hooks/use-resource';

const LOOK_AGAIN_AFTER = 500;

export function useImportProgress(id: string): Resource<MemberImport> {
  const progress = useResource(importsApi.memberImport, { params: { id } });
  const { refresh } = progress;
  const isRunning = progress.data?.state === 'running';
  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => void refresh(), LOOK_AGAIN_AFTER);
    return () => clearInterval(timer);
  }, [isRunning, refresh]);
  return progress;
}
