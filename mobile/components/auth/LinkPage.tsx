import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { useSession } from '@/stores/session';
import { AuthCard } from './AuthCard';
import { OpenInApp } from './OpenInApp';

interface Props {
  title: string;
  subtitle?: string;
  /** The link's path and query, while it can still be spent. */
  unspent?: string;
  children: ReactNode;
}

/** What a sign-in link or an invite opens, whether or not someone is signed in. */
export function LinkPage({ title, subtitle, unspent, children }: Props): ReactElement {
  const name = useSession(({ member }) => member?.displayName);
  return (
    <AuthCard
      title={title}
      subtitle={subtitle}
      below={
        <Column gap="xs">
          {unspent && <OpenInApp path={unspent} />}
          <Button
            variant="link"
            label={name ? `Stay signed in as ${name}` : 'Back to sign-in'}
            onPress={() => router.dismissTo(name ? '/' : '/sign-in')}
          />
        </Column>
      }
    >
      {name && unspent && (
        <Notice
          tone="pending"
          message={`${name} is signed in here. Going on signs them out; their unsent work is kept.`}
        />
      )}
      {children}
    </AuthCard>
  );
}
