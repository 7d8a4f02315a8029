import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import {
  mergeContactsContract,
  saveContactContract,
  type ContactFields,
  type MergeContactsRequest,
  type SaveContactRequest,
} from '@/domain/callables/contacts';
import type { Contact } from '@/domain/models/contact';
import { applyContactEdit, getContactFields } from '@/domain/rules/contactEdit';
import { combineContacts } from '@/domain/rules/contactMerge';
import {
  createContactFormSchema,
  parseIdentityRow,
  type ContactFormValues,
} from '@/lib/contactForm';
import { createFormResolver } from '@/lib/createFormResolver';
import { playHaptic } from '@/lib/haptics';
import { getErrorText } from '@/lib/i18n';

import { useCacheChangedDocuments } from './useCacheChangedDocuments';
import { useMember } from '../session/useMember';
import { useServices } from '../useServices';
import { useUnsavedChangesGuard } from '../useUnsavedChangesGuard';

const identityTakenErrorSchema = z.object({
  code: z.literal('identity_taken'),
  parameters: z.object({ contactId: z.string(), address: z.string() }),
});

export type ContactFormApi = UseFormReturn<ContactFormValues, unknown, ContactFields>;

export interface ContactFormOptions {
  /** For `isNew`, an empty contact with a generated id. */
  contact: Contact;
  isNew: boolean;
  defaultValues: ContactFormValues;
  onSaved: (contactId: string) => void;
}

interface ContactForm {
  form: ContactFormApi;
  submit: () => void;
  /** Merges the edited contact with the owner of a duplicate address, and saves the form to the result. */
  submitMerge: (survivor: Contact, removed: Contact) => void;
  /** Set after `identity_taken`. `editedContact` is the contact as the refused save would have left it. */
  duplicate: { ownerId: string; editedContact: Contact } | null;
  isMergeOpen: boolean;
  setIsMergeOpen: (isOpen: boolean) => void;
  isPending: boolean;
  /** An error that belongs to no field. */
  error: Error | null;
}

interface Submission {
  saveRequest: SaveContactRequest;
  mergeRequest?: MergeContactsRequest;
}

export function useContactForm(options: ContactFormOptions): ContactForm {
  const { contact, isNew, defaultValues, onSaved } = options;
  const { functions } = useServices();
  const { defaultCountry } = useMember().workspace;
  const cacheChangedDocuments = useCacheChangedDocuments();
  const [initialFields] = useState(() => getContactFields(contact));
  const [duplicate, setDuplicate] = useState<ContactForm['duplicate']>(null);
  const [isMergeOpen, setIsMergeOpen] = useState(false);
  const form = useForm({
    resolver: createFormResolver(createContactFormSchema(defaultCountry)),
    defaultValues,
  });
  const { allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);
  const { mutate, isPending, error } = useMutation({
    async mutationFn({ saveRequest, mergeRequest }: Submission) {
      if (mergeRequest !== undefined) {
        await cacheChangedDocuments(await functions.call(mergeContactsContract, mergeRequest));
      }
      await cacheChangedDocuments(await functions.call(saveContactContract, saveRequest));
    },
    meta: { hasInlineError: true },
  });

  function showRefusal(refusal: Error, fields: ContactFields): void {
    playHaptic('error');
    const owner = identityTakenErrorSchema.safeParse(refusal).data?.parameters;
    const rowIndex = form
      .getValues('identities')
      .findIndex((row) => parseIdentityRow(row, defaultCountry) === owner?.address);
    if (owner !== undefined && rowIndex !== -1) {
      const editedContact = applyContactEdit(contact, initialFields, fields);
      const fieldError = { type: 'server', message: getErrorText(refusal) };
      setDuplicate({ ownerId: owner.contactId, editedContact });
      form.setError(`identities.${rowIndex}.text`, fieldError, { shouldFocus: true });
    }
  }

  function submitFields(buildSubmission: (fields: ContactFields) => Submission): void {
    void form.handleSubmit((fields) =>
      mutate(buildSubmission(fields), {
        onSuccess(_result, { saveRequest }) {
          playHaptic('success');
          allowLeaving();
          onSaved(saveRequest.contactId);
        },
        onError: (refusal) => showRefusal(refusal, fields),
        onSettled: () => setIsMergeOpen(false),
      }),
    )();
  }

  function submit(): void {
    submitFields((fields) => ({
      saveRequest: { contactId: contact.id, initialFields: isNew ? null : initialFields, fields },
    }));
  }

  function submitMerge(survivor: Contact, removed: Contact): void {
    const ownerId = survivor.id === contact.id ? removed.id : survivor.id;
    const { name, company } = getContactFields(combineContacts(survivor, removed));
    const mergeRequest = { survivingContactId: survivor.id, removedContactId: removed.id };
    submitFields((fields) => ({
      // A new contact is not stored yet, so adding its fields to the owner is the whole merge.
      mergeRequest: isNew ? undefined : mergeRequest,
      saveRequest: { contactId: ownerId, initialFields, fields: { ...fields, name, company } },
    }));
  }

  return {
    form,
    submit,
    submitMerge,
    duplicate,
    isMergeOpen,
    setIsMergeOpen,
    isPending,
    error: identityTakenErrorSchema.safeParse(error).success ? null : error,
  };
}
