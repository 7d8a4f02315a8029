import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import {
  saveTemplateContract,
  templateFieldsSchema,
  type TemplateFields,
} from '@/domain/callables/templates';
import { getErrorCode } from '@/domain/errors';
import type { Template } from '@/domain/models/template';
import { findTemplateBodyError } from '@/domain/rules/templateValidation';
import { showToast } from '@/stores/toastStore';

import { useTemplateSaveAction, type TemplateSaveAction } from './useTemplateSaveAction';
import { useMember } from '../session/useMember';
import { useFormMutation, type FormMutation } from '../useFormMutation';
import { useServices } from '../useServices';
import { useUnsavedChangesGuard } from '../useUnsavedChangesGuard';

const NAME_ERROR_CODE = 'template_name_taken';

interface TemplateFormState extends FormMutation<TemplateFields> {
  saveAction: TemplateSaveAction;
  /** Goes back without asking about unsaved changes. */
  closeForm: () => void;
}

function createFormSchema(template: Template | null): z.ZodType<TemplateFields, TemplateFields> {
  return templateFieldsSchema.superRefine((fields, context) => {
    const bodyError = findTemplateBodyError(fields, template);
    if (bodyError !== null) {
      context.addIssue({ code: 'custom', path: ['body'], message: bodyError });
    }
  });
}

/** A `template` of null creates one. */
export function useTemplateForm(template: Template | null): TemplateFormState {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { functions } = useServices();
  const { workspace } = useMember();
  // Every attempt uses the same id, so saving again after a lost response makes no second template.
  const [templateId] = useState(() => template?.id ?? randomUUID());
  const mutation: FormMutation<TemplateFields> = useFormMutation({
    schema: createFormSchema(template),
    defaultValues: {
      name: template?.name ?? '',
      channel: template?.channel ?? 'whatsapp',
      body: template?.body ?? '',
      language: template?.language ?? workspace.defaultLocale,
      category: template?.category ?? 'utility',
    },
    submitValues: (fields) => functions.call(saveTemplateContract, { ...fields, templateId }),
    onSuccess: handleSaved,
    onError: showNameError,
  });
  const { form, error } = mutation;
  const saveAction = useTemplateSaveAction(form.control, template);
  const { allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);

  function closeForm(): void {
    allowLeaving();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function handleSaved(): void {
    showToast({ message: t(`templates.saveActions.${saveAction}.done`) });
    closeForm();
  }

  function showNameError(refusal: Error): void {
    if (getErrorCode(refusal) === NAME_ERROR_CODE) {
      form.setError('name', { message: NAME_ERROR_CODE }, { shouldFocus: true });
    }
  }

  return {
    ...mutation,
    saveAction,
    closeForm,
    error: getErrorCode(error) === NAME_ERROR_CODE ? null : error,
  };
}
