import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandPanel } from '@/components/signIn/BrandPanel';
import { FooterLink } from '@/components/signIn/FooterLink';
import { Button } from '@/components/ui/Button';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { setPendingRoutes } from '@/stores/pendingRouteStore';

import type { ScreenProps } from '../navigation/stack';

/** An invite link while signed out. The code is kept for the stage after sign-up or sign-in. */
export function InvitationScreen({ navigation, route }: ScreenProps<'Join'>): ReactElement {
  const { t } = useTranslation();

  function continueOnScreen(name: 'CreateAccount' | 'SignIn'): void {
    setPendingRoutes([{ name: 'Join', params: route.params }]);
    navigation.navigate(name, undefined, { pop: true });
  }

  return (
    <ScrollContent header={<BrandPanel />}>
      <Text role="heading" variant="subtitle" className="mt-3">
        {t('account.invitation.title')}
      </Text>
      <Text color="muted">{t('account.invitation.message')}</Text>
      <Button label={t('signIn.createAccount')} onPress={() => continueOnScreen('CreateAccount')} />
      <FooterLink
        question={t('signIn.haveAccount')}
        label={t('signIn.submit')}
        onPress={() => continueOnScreen('SignIn')}
      />
    </ScrollContent>
  );
}
