import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Template } from '@/domain/models/template';
import { isTemplateBodyLocked } from '@/domain/rules/whatsappTemplates';
import { useDeleteTemplate } from '@/hooks/templates/useDeleteTemplate';
import { useTemplateForm } from '@/hooks/templates/useTemplateForm';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatTemplateChannel } from '@/lib/formatTemplates';

import { ApprovalBanner } from './ApprovalBanner';
import { TemplateBodyField } from './TemplateBodyField';
import { TemplateChannelField } from './TemplateChannelField';
import { TemplatePreview } from './TemplatePreview';
import { TemplateReviewFields } from './TemplateReviewFields';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ErrorBanner } from '../ui/ErrorBanner';
import { FormTextField } from '../ui/FormTextField';
import { OfflineNotice } from '../ui/OfflineNotice';
import { ScrollContent } from '../ui/ScrollContent';

export function TemplateForm({
  storedTemplate,
}: {
  storedTemplate: Template | null;
}): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // The form stays as it is when its template is deleted while it is open.
  const [initialTemplate] = useState(storedTemplate);
  const template = storedTemplate ?? initialTemplate;
  const { form, saveAction, submit, closeForm, isPending, error } = useTemplateForm(template);
  const deletion = useDeleteTemplate(closeForm);
  const isWhatsapp = useWatch({ control: form.control, name: 'channel' }) === 'whatsapp';
  const isSubmitted = template !== null && template.providerTemplateId !== null;

  return (
    <ScrollContent>
      <OfflineNotice />
      {template === null ? (
        <TemplateChannelField control={form.control} />
      ) : (
        <View className="flex-row">
          <Badge
            icon={template.channel}
            tone={template.channel}
            label={formatTemplateChannel(template)}
          />
        </View>
      )}
      {isWhatsapp && template !== null && <ApprovalBanner template={template} />}
      <FormTextField
        control={form.control}
        name="name"
        label={t('templates.name')}
        placeholder={t('templates.namePlaceholder')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('body')}
      />
      {(template === null || !isTemplateBodyLocked(template)) && <TemplateBodyField form={form} />}
      <TemplatePreview control={form.control} />
      {isWhatsapp && !isSubmitted && <TemplateReviewFields control={form.control} />}
      {saveAction === 'saveDraft' && (
        <Banner tone="neutral" message={t('templates.notConnected')} />
      )}
      <ErrorBanner error={error} onRetry={submit} />
      <Button
        label={t(`templates.saveActions.${saveAction}.label`)}
        onPress={submit}
        isLoading={isPending}
        disabled={!isOnline || deletion.isPending}
      />
      {template !== null && (
        <Button
          variant="destructive"
          icon={Trash}
          label={t('templates.deletion.action')}
          onPress={() => deletion.confirmDeletion(template)}
          isLoading={deletion.isPending}
          disabled={!isOnline || isPending}
        />
      )}
    </ScrollContent>
  );
}
