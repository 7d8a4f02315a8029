import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { readContactPage, type ContactPage } from '@/services/cache/contacts';

import { useCacheQuery } from '../useCacheQuery';

const CONTACT_PAGE_SIZE = 60;

interface ContactPageState {
  /** `data.searchQuery` is the query that `data.contacts` answers. It lags behind the typed one. */
  pageQuery: UseQueryResult<ContactPage & { searchQuery: string }>;
  searchQuery: string;
  setSearchQuery: (searchQuery: string) => void;
  loadNextPage: () => void;
}

export function useContactPage(excludedContactId?: string): ContactPageState {
  const [{ searchQuery, rowLimit }, setRequest] = useState({
    searchQuery: '',
    rowLimit: CONTACT_PAGE_SIZE,
  });
  const request = { searchQuery, rowLimit, excludedContactId };
  const pageQuery = useCacheQuery({
    queryKey: ['contactPage', request],
    tables: ['contacts'],
    read: async (database) => ({ ...(await readContactPage(database, request)), searchQuery }),
    keepsPreviousData: true,
  });

  return {
    pageQuery,
    searchQuery,
    setSearchQuery: (text) => setRequest({ searchQuery: text, rowLimit: CONTACT_PAGE_SIZE }),
    loadNextPage() {
      if (pageQuery.data?.contacts.length === rowLimit) {
        setRequest({ searchQuery, rowLimit: rowLimit + CONTACT_PAGE_SIZE });
      }
    },
  };
}
