import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Template } from '@/domain/models/template';
import { formatRejectionReason } from '@/lib/formatTemplates';

import { APPROVAL_STYLES } from './approvalStyles';
import { Banner } from '../ui/Banner';

/** Says where a WhatsApp template stands, and what the admin can do next. */
export function ApprovalBanner({ template }: { template: Template }): ReactElement {
  const { t } = useTranslation();
  const { approval, rejectionReason } = template;

  if (template.hasUnsupportedParameters) {
    return <Banner message={t('templates.unsupportedHint')} />;
  }
  const message =
    approval === 'rejected'
      ? formatRejectionReason(rejectionReason)
      : t(`templates.approvalHint.${approval}`);
  return <Banner {...APPROVAL_STYLES[approval]} message={message} />;
}
