import { useNavigation } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  mergeContactsContract,
  type ChangedDocuments,
  type MergeContactsRequest,
} from '@/domain/callables/contacts';
import { playHaptic } from '@/lib/haptics';
import { showToast } from '@/stores/toastStore';

import { useCacheChangedDocuments } from './useCacheChangedDocuments';
import { useCallable } from '../useCallable';

/** Merges, then leaves the screen. */
export function useMergeContacts(): UseMutationResult<
  ChangedDocuments,
  Error,
  MergeContactsRequest
> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cacheChangedDocuments = useCacheChangedDocuments();

  return useCallable(mergeContactsContract, {
    async onSuccess(changes) {
      await cacheChangedDocuments(changes);
      playHaptic('success');
      showToast({ message: t('contacts.merge.done') });
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });
}
