import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, type Resolver, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  saveTemplateContract,
  templateFieldsSchema,
  type TemplateFields,
} from '@/domain/callables/templates';
import { getErrorCode } from '@/domain/errors';
import type { Template } from '@/domain/models/template';
import { findTemplateBodyError } from '@/domain/rules/templateValidation';
import { playHaptic } from '@/lib/haptics';
import { showToast } from '@/stores/toastStore';

import { useTemplateSaveAction, type TemplateSaveAction } from './useTemplateSaveAction';
import { useMember } from '../session/useMember';
import { useCallable } from '../useCallable';
import { useUnsavedChangesGuard } from '../useUnsavedChangesGuard';

const NAME_ERROR_CODE = 'template_name_taken';

interface TemplateFormState {
  form: UseFormReturn<TemplateFields>;
  saveAction: TemplateSaveAction;
  submit: () => void;
  /** Goes back without asking about unsaved changes. */
  closeForm: () => void;
  isPending: boolean;
  /** A failure that concerns no single field. */
  error: Error | null;
}

function createResolver(template: Template | null): Resolver<TemplateFields> {
  return zodResolver(
    templateFieldsSchema.superRefine((fields, context) => {
      const bodyError = findTemplateBodyError(fields, template);
      if (bodyError !== null) {
        context.addIssue({ code: 'custom', path: ['body'], message: bodyError });
      }
    }),
  );
}

/** A `template` of null creates one. */
export function useTemplateForm(template: Template | null): TemplateFormState {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { workspace } = useMember();
  // Every attempt uses the same id, so saving again after a lost response makes no second template.
  const [templateId] = useState(() => template?.id ?? randomUUID());
  const form = useForm<TemplateFields>({
    resolver: createResolver(template),
    defaultValues: {
      name: template?.name ?? '',
      channel: template?.channel ?? 'whatsapp',
      body: template?.body ?? '',
      language: template?.language ?? workspace.defaultLocale,
      category: template?.category ?? 'utility',
    },
  });
  const saveAction = useTemplateSaveAction(form.control, template);
  const { allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);

  function closeForm(): void {
    allowLeaving();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const { mutate, isPending, error } = useCallable(saveTemplateContract, {
    meta: { hasInlineError: true },
    onError(refusal) {
      playHaptic('error');
      if (getErrorCode(refusal) === NAME_ERROR_CODE) {
        form.setError('name', { message: NAME_ERROR_CODE }, { shouldFocus: true });
      }
    },
  });

  function handleSaved(): void {
    showToast({ message: t(`templates.saveActions.${saveAction}.done`) });
    closeForm();
  }

  function saveFields(fields: TemplateFields): void {
    mutate({ ...fields, templateId }, { onSuccess: handleSaved });
  }

  return {
    form,
    saveAction,
    submit: () => void form.handleSubmit(saveFields)(),
    closeForm,
    isPending,
    error: getErrorCode(error) === NAME_ERROR_CODE ? null : error,
  };
}
