import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EnvironmentSwitch } from '@/components/account/EnvironmentSwitch';
import { WelcomeHero } from '@/components/account/WelcomeHero';
import { OtherUsersNotice } from '@/components/sync/OtherUsersNotice';
import { ActionButton, ErrorNotice, Notice, Screen } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useActions } from '@/hooks/useActions';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOtherUsersBatches } from '@/hooks/useOtherUsersBatches';
import { useSession } from '@/hooks/useSession';

export default function WelcomeScreen(): ReactElement {
  const texts = useI18n().t.welcome;
  const actions = useActions();
  const { status, company } = useSession();
  const isOnline = useIsOnline();
  const hasOtherUsersBatches = useOtherUsersBatches() !== null;
  const signIn = useMutation({ mutationFn: () => actions.signIn() });
  const isExpired = status === 'expired';
  const failure = signIn.data === 'signedIn' ? undefined : signIn.data;
  const hasNotice =
    isExpired || hasOtherUsersBatches || signIn.isError || failure !== undefined || !isOnline;

  return (
    <Screen
      footer={
        <>
          {isExpired && company && (
            <ActionButton
              variant="tonal"
              icon="qr-code-outline"
              label={texts.expired.showPapers}
              onPress={() => router.push('/load-sheet')}
            />
          )}
          <ActionButton
            size="lg"
            label={texts.signIn}
            isLoading={signIn.isPending}
            onPress={() => signIn.mutate()}
          />
        </>
      }
    >
      <WelcomeHero isCompact={hasNotice} />
      {failure && <Notice tone="failed" {...texts.signInFailures[failure]} />}
      <ErrorNotice error={signIn.error} />
      {!isOnline && <Notice tone="pending" icon="cloud-offline-outline" message={texts.offline} />}
      {isExpired && (
        <Notice
          tone="pending"
          icon="lock-closed-outline"
          title={texts.expired.title}
          message={texts.expired.message}
        />
      )}
      <OtherUsersNotice />
      <EnvironmentSwitch />
    </Screen>
  );
}
