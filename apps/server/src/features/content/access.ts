import { isAdmitted } from '@coaching/core/http/audience';
import type { Deps } from '../../deps';
import type { Viewer } from '../account/sessions';

export function isLocked(deps: Deps, viewer: Viewer, item: { membersOnly: boolean }): boolean {
  return item.membersOnly && !isAdmitted(viewer, 'member', deps.now());
}

export function isEditor(deps: Deps, viewer: Viewer): boolean {
  return isAdmitted(viewer, 'coach', deps.now());
}
