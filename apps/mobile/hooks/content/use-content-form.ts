import { contentApi } from '@coaching/core/content/contract';
import {
  blankInput,
  contentInput,
  inputOf,
  type ContentFields,
  type ContentInput,
  type ContentItem,
} from '@coaching/core/content/item';
import type { Category } from '@coaching/core/content/traits';
import { Refusal } from '@coaching/core/http/refusal';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { i18n } from '@/locales/i18n';
import { request } from '@/services/api/client';
import { confirm } from '@/services/confirm';
import { resourceOf } from '@/services/offline/resources';
import { useCheckedForm, type CheckedForm } from '../use-checked-form';

export type ContentForm = CheckedForm<ContentInput>;

const update = ({ id, revision }: ContentItem, fields: ContentFields): Promise<ContentItem> =>
  request(contentApi.update, { params: { id }, body: { ...fields, revision } });

async function updateOrAsk(base: ContentItem, fields: ContentFields): Promise<ContentItem> {
  try {
    return await update(base, fields);
  } catch (error) {
    if (!(error instanceof Refusal && error.code === 'conflict')) throw error;
    const question = {
      title: i18n.t('content:editor.conflict'),
      text: i18n.t('content:editor.conflictText'),
      confirmLabel: i18n.t('content:editor.overwrite'),
      danger: true,
    };
    if (!(await confirm(question))) throw error;
    return update(await request(contentApi.detail, { params: { id: base.id } }), fields);
  }
}

/** `base` is the version that the editing began from, and undefined for a new item. */
export function useContentForm(
  base: ContentItem | undefined,
  category: Category,
  onSaved: (item: ContentItem) => void,
): ContentForm {
  const [newId] = useState(randomUUID);
  const tries = useRef(0);

  async function create(fields: ContentFields): Promise<ContentItem> {
    const isRetry = tries.current++ > 0;
    const item = await request(contentApi.create, { body: { ...fields, id: newId } });
    // An earlier try may have arrived with its reply lost, and the text may have changed since.
    return isRetry ? update(item, fields) : item;
  }

  return useCheckedForm({
    schema: contentInput,
    defaults: base ? inputOf(base) : blankInput(category),
    async onSubmit(fields) {
      const item = await (base ? updateOrAsk(base, fields) : create(fields));
      onSaved(item);
      resourceOf(contentApi.detail, { params: { id: item.id } }).update(() => item);
    },
  });
}
