import type { ReactElement } from 'react';

import type { Contact } from '@/domain/models/contact';

interface CallButtonProps {
  contact: Contact;
  /** `icon` for the conversation header, `callBack` in place of the composer. */
  variant: 'icon' | 'callBack';
}

export function CallButton(props: CallButtonProps): ReactElement | null {
  void props;
  return null;
}
