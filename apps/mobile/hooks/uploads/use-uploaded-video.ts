import { uploadsApi, type Uploaded } from '@coaching/core/uploads/contract';
import { useEffect } from 'react';
import { useResource, type Resource } from '../use-resource';

const LOOK_EVERY_MS = 1500;

/** A video that is asked for again while the server converts it or makes its poster. */
export function useUploadedVideo(id: string): Resource<Uploaded> {
  const video = useResource(uploadsApi.video, { params: { id } });
  const { refresh } = video;
  const isBusy = video.data?.busy;
  useEffect(() => {
    if (!isBusy) return;
    const timer = setInterval(refresh, LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [isBusy, refresh]);
  return video;
}
